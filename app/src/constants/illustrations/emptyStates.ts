import { createSvg } from './createSvg';

export const EMPTY_STATE_ILLUSTRATIONS = {
  empty_requests: createSvg(`
    <rect x="11" y="11" width="38" height="46" rx="4" fill="#FFFFFF"/>
    <rect x="22" y="7" width="16" height="8" rx="3" fill="#E4E4E0"/>
    <path d="M19 25h22M19 33h15M19 41h9"/>
    <circle cx="47" cy="47" r="10" fill="#FFC933"/>
    <path d="M47 42.5v9M42.5 47h9"/>
  `),
  empty_feed: createSvg(`
    <circle cx="32" cy="32" r="25" fill="#FFFFFF"/>
    <circle cx="32" cy="32" r="16" fill="#E4E4E0"/>
    <path d="M32 32V7a25 25 0 0 1 21.65 12.5z" fill="#FFC933"/>
    <circle cx="32" cy="32" r="7" fill="#FFFFFF"/>
    <circle cx="32" cy="32" r="2.2" fill="#1A1A18" stroke="none"/>
    <circle cx="19" cy="41" r="2.5" fill="#1A1A18"/>
  `),
  empty_quotes: createSvg(`
    <path d="M9 27 32 11l23 16v26H9z" fill="#E4E4E0"/>
    <rect x="16" y="8" width="32" height="36" rx="3" fill="#FFFFFF"/>
    <circle cx="32" cy="21" r="8" fill="#FFC933"/>
    <path d="m27.5 18 2.2 6.5L32 19l2.3 5.5 2.2-6.5M26.5 21h11" stroke-width="1.4"/>
    <path d="m9 27 23 15 23-15v26a3 3 0 0 1-3 3H12a3 3 0 0 1-3-3z" fill="#FFFFFF"/>
    <path d="m10 55 16-17M54 55 38 38"/>
  `),
  empty_work: createSvg(`
    <g transform="rotate(-14 21 30)">
      <path d="M21 18V9M19.5 7h3"/>
      <rect x="17" y="18" width="8" height="20" rx="3" fill="#FFC933"/>
    </g>
    <g transform="rotate(14 42 30)">
      <path d="M39 38V23a8 8 0 0 1 0-14v6l3 2 3-2V9a8 8 0 0 1 0 14v15z" fill="#E4E4E0"/>
    </g>
    <rect x="8" y="33" width="48" height="23" rx="4" fill="#FFFFFF"/>
    <path d="M8 41h48"/>
    <rect x="28" y="38" width="8" height="8" rx="2" fill="#E4E4E0"/>
  `),
  empty_chat: createSvg(`
    <path d="M30 27h22a6 6 0 0 1 6 6v11a6 6 0 0 1-6 6v7l-9-7H30a6 6 0 0 1-6-6V33a6 6 0 0 1 6-6z" fill="#FFC933"/>
    <path d="M12 9h27a6 6 0 0 1 6 6v15a6 6 0 0 1-6 6H23l-10 8v-8h-1a6 6 0 0 1-6-6V15a6 6 0 0 1 6-6z" fill="#FFFFFF"/>
    <circle cx="17" cy="22.5" r="2" fill="#1A1A18" stroke="none"/>
    <circle cx="25.5" cy="22.5" r="2" fill="#1A1A18" stroke="none"/>
    <circle cx="34" cy="22.5" r="2" fill="#1A1A18" stroke="none"/>
  `),
  empty_notifications: createSvg(`
    <circle cx="30" cy="50" r="6.5" fill="#FFC933"/>
    <circle cx="30" cy="13" r="3" fill="#E4E4E0"/>
    <path d="M15 30a15 15 0 0 1 30 0v8l4 7H11l4-7z" fill="#FFFFFF"/>
    <rect x="9" y="44" width="42" height="5" rx="2.5" fill="#E4E4E0"/>
    <path d="M22 31q2.5 3 5 0M33 31q2.5 3 5 0M49 9h7l-7 8h7"/>
  `),
  empty_cart: createSvg(`
    <path d="M15 20h42l-5 18a4 4 0 0 1-4 3H20z" fill="#FFFFFF"/>
    <path d="M6 12h7l8 33a4 4 0 0 0 4 3h25M28 26l1 9M36.5 26v9M45 26l-1 9"/>
    <circle cx="26" cy="54" r="3.5" fill="#FFC933"/>
    <circle cx="46" cy="54" r="3.5" fill="#FFC933"/>
  `),
  empty_orders: createSvg(`
    <path d="m32 8 23 11v26L32 57 9 45V19z" fill="#FFFFFF"/>
    <path d="m32 30 23-11v26L32 57z" fill="#E4E4E0"/>
    <path d="m9 19 23 11"/>
    <path d="m17 15.2 7-3.4 23 11V33l-7 3.5V26.2z" fill="#FFC933"/>
    <path d="m15 41 7 3.5"/>
  `),
  empty_search: createSvg(`
    <rect x="8" y="7" width="36" height="46" rx="4" fill="#FFFFFF"/>
    <path d="M15 16h21M15 23h9M15 30h4"/>
    <path d="m48 47 9 9" stroke-width="6"/>
    <circle cx="38" cy="37" r="14" fill="#FFC933"/>
    <path d="M33.5 33.5a4.5 4.5 0 1 1 6.5 4c-1.4.8-2 1.3-2 2.5"/>
    <circle cx="38" cy="44.5" r="1.4" fill="#1A1A18" stroke="none"/>
  `),
  empty_earnings: createSvg(`
    <rect x="11" y="22" width="39" height="14" rx="3" fill="#E4E4E0"/>
    <circle cx="30" cy="19" r="11" fill="#FFC933"/>
    <path d="m24.5 14 2.7 8 2.8-7 2.8 7 2.7-8M23.5 18h13" stroke-width="1.5"/>
    <rect x="8" y="27" width="46" height="29" rx="5" fill="#FFFFFF"/>
    <path d="M57 36H45a5.5 5.5 0 0 0 0 11h12z" fill="#E4E4E0"/>
    <circle cx="46" cy="41.5" r="1.5" fill="#1A1A18" stroke="none"/>
  `),
  empty_reviews: createSvg(`
    <path d="M13 9h38a6 6 0 0 1 6 6v26a6 6 0 0 1-6 6H30L18 57V47h-5a6 6 0 0 1-6-6V15a6 6 0 0 1 6-6z" fill="#FFFFFF"/>
    <path d="M32.0 16.0 35.8 23.7 44.4 25.0 38.2 31.0 39.6 39.5 32.0 35.5 24.4 39.5 25.8 31.0 19.6 25.0 28.2 23.7z" fill="#FFC933"/>
  `),
  empty_queue: createSvg(`
    <path d="m7 40 8-15h34l8 15v8H7z" fill="#E4E4E0"/>
    <path d="M7 40h14l3 6h16l3-6h14v12a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4z" fill="#FFFFFF"/>
    <circle cx="32" cy="22" r="13" fill="#FFC933"/>
    <path d="m26 22 4.5 4.5 8-9"/>
    <path d="m11 12 3 2M53 12l-3 2"/>
  `),
};
