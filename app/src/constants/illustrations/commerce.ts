import { createSvg } from './createSvg';

export const COMMERCE_ILLUSTRATIONS = {
  calendar: createSvg(`
    <rect x="8" y="12" width="48" height="44" rx="5" fill="#FFFFFF"/>
    <path d="M8 24v-7a5 5 0 0 1 5-5h38a5 5 0 0 1 5 5v7z" fill="#E4E4E0"/>
    <path d="M20 7v10M44 7v10M16 33h4M27 33h4M16 44h4M27 44h4M41 33h4"/>
    <rect x="37" y="39" width="12" height="11" rx="3" fill="#FFC933"/>
  `),
  materials_box: createSvg(`
    <path d="M20 32v-4a10 10 0 1 1 10 0v4z" fill="#FFC933"/>
    <path d="M25 32V21M22 19l3 2 3-2"/>
    <g transform="rotate(12 45 25)">
      <rect x="39" y="14" width="13" height="22" rx="3" fill="#FFFFFF"/>
      <rect x="43" y="19" width="5" height="8" rx="1" fill="#E4E4E0"/>
    </g>
    <path d="M12 32h40v22a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3z" fill="#FFFFFF"/>
    <path d="M12 32h40l6 9H6z" fill="#E4E4E0"/>
    <path d="M19 50h9"/>
  `),
  leave_to_pro: createSvg(`
    <path d="M17 29a15 16 0 0 1 30 0z" fill="#FFC933"/>
    <path d="M28 22V11a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v11" fill="#FFC933"/>
    <rect x="13" y="28" width="38" height="5" rx="2.5" fill="#FFC933"/>
    <path d="M14 44c5-4 10-4 15-2h8a3 3 0 0 1 3 4l12-6c4-2 7 3 3 5L42 54c-3 2-6 2-9 1.5L14 53z" fill="#FFFFFF"/>
    <path d="M28 48h9a3 3 0 0 0 3-2"/>
    <rect x="6" y="41" width="8" height="15" rx="2" fill="#E4E4E0"/>
  `),
  payment_card: createSvg(`
    <g transform="rotate(-12 30 28)">
      <rect x="7" y="13" width="44" height="29" rx="4" fill="#E4E4E0"/>
    </g>
    <rect x="11" y="22" width="47" height="31" rx="4" fill="#FFFFFF"/>
    <rect x="17" y="29" width="11" height="9" rx="2" fill="#FFC933"/>
    <path d="M17 46h7M29 46h7M47 30q2 3 0 6M51 28q3.5 5 0 10"/>
  `),
  delivery_truck: createSvg(`
    <path d="M39 24h9a4 4 0 0 1 3 1.5l7 9V45a2 2 0 0 1-2 2H39z" fill="#E4E4E0"/>
    <path d="M45 24v11h13"/>
    <rect x="6" y="14" width="33" height="33" rx="3" fill="#FFFFFF"/>
    <path d="m25 20-9 12h6l-2 8 9-12h-6z" fill="#FFC933"/>
    <circle cx="17" cy="48" r="5.5" fill="#FFFFFF"/>
    <circle cx="48" cy="48" r="5.5" fill="#FFFFFF"/>
    <circle cx="17" cy="48" r="1.5" fill="#1A1A18" stroke="none"/>
    <circle cx="48" cy="48" r="1.5" fill="#1A1A18" stroke="none"/>
  `),
};
