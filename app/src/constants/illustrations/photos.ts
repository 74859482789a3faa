import { createSvg } from './createSvg';

export const PHOTO_ILLUSTRATIONS = {
  photo_ceiling_light: createSvg(`
    <path d="M6 15h52"/>
    <path d="M11 22h42l-4 11H15z" fill="#FFC933"/>
    <rect x="9" y="15" width="46" height="7" rx="1.5" fill="#FFFFFF"/>
    <path d="M32 41v9M19 40l-4 8M45 40l4 8"/>
  `),
  photo_wall_switch: createSvg(`
    <rect x="15" y="6" width="34" height="52" rx="6" fill="#FFFFFF"/>
    <rect x="22" y="14" width="20" height="18" rx="2" fill="#FFC933"/>
    <rect x="22" y="32" width="20" height="18" rx="2" fill="#FFFFFF"/>
    <path d="M36 23h2M36 41h2"/>
  `),
  photo_breaker: createSvg(`
    <rect x="17" y="5" width="30" height="54" rx="4" fill="#FFFFFF"/>
    <path d="M17 17h30M17 47h30"/>
    <circle cx="26" cy="11" r="2"/>
    <circle cx="38" cy="11" r="2"/>
    <circle cx="26" cy="53" r="2"/>
    <circle cx="38" cy="53" r="2"/>
    <rect x="23" y="22" width="11" height="20" rx="2" fill="#E4E4E0"/>
    <rect x="23" y="22" width="11" height="9" rx="2" fill="#1A1A18"/>
    <circle cx="40.5" cy="38" r="2.6" fill="#FFC933"/>
  `),
  photo_downlight: createSvg(`
    <path d="M20 28V15a3 3 0 0 1 3-3h18a3 3 0 0 1 3 3v13" fill="#E4E4E0"/>
    <path d="m20 22-8-7M44 22l8-7"/>
    <ellipse cx="32" cy="33" rx="23" ry="9" fill="#FFFFFF"/>
    <ellipse cx="32" cy="33" rx="14" ry="4.5" fill="#FFC933"/>
    <path d="M32 48v7M20 47l-3 6M44 47l3 6"/>
  `),
  photo_ceiling: createSvg(`
    <rect x="6" y="9" width="52" height="46" rx="4" fill="#E4E4E0"/>
    <path d="M7.2 10.2A4 4 0 0 1 10 9h44a4 4 0 0 1 2.8 1.2L47 30H17z" fill="#FFFFFF"/>
    <path d="M17 30h30v18H17z" fill="#FFFFFF"/>
    <path d="m17 48-9.6 6M47 48l9.6 6M34 48V37h7v11"/>
    <path d="M24 18a8 7 0 0 0 16 0z" fill="#FFC933"/>
    <rect x="22" y="14" width="20" height="4" rx="1.5" fill="#E4E4E0"/>
  `),
  photo_wall: createSvg(`
    <path d="M6 50V12a3 3 0 0 1 3-3h46a3 3 0 0 1 3 3v38z" fill="#FFFFFF"/>
    <rect x="6" y="50" width="52" height="6" rx="1" fill="#E4E4E0"/>
    <rect x="12" y="15" width="15" height="17" rx="1" fill="#E4E4E0"/>
    <path d="m12 29 6-6 9 8"/>
    <rect x="32" y="24" width="21" height="21" rx="4" fill="#FFFFFF"/>
    <circle cx="42.5" cy="34.5" r="7" fill="#FFC933"/>
    <circle cx="40" cy="34.5" r="1.3" fill="#1A1A18" stroke="none"/>
    <circle cx="45" cy="34.5" r="1.3" fill="#1A1A18" stroke="none"/>
  `),
  photo_damp: createSvg(`
    <rect x="7" y="8" width="50" height="48" rx="4" fill="#FFFFFF"/>
    <path d="M14 8c-3 6-1 11 4 12s4 7 10 7 7-5 11-5c7 0 13-6 10-14z" fill="#E4E4E0"/>
    <path d="M23 13c2 1 3 5 7 5s5-3 9-3"/>
    <path d="M38 30.6c3 4.2 6 7.2 6 11.4a6 6 0 0 1 -12 0c0 -4.2 3 -7.2 6 -11.4z" fill="#FFC933"/>
    <path d="M21 34.3c1.5 2.1 3 3.6 3 5.7a3 3 0 0 1 -6 0c0 -2.1 1.5 -3.6 3 -5.7z" fill="#E4E4E0"/>
  `),
  photo_fan: createSvg(`
    <rect x="8" y="8" width="48" height="48" rx="7" fill="#FFFFFF"/>
    <circle cx="32" cy="32" r="19" fill="#E4E4E0"/>
    <g transform="translate(32 32) rotate(0)">
      <path d="M0 0C-7.56 -4.32 -6.48 -15.12 1.08 -15.12S7.56 -6.48 0 0z" fill="#FFFFFF"/>
    </g>
    <g transform="translate(32 32) rotate(90)">
      <path d="M0 0C-7.56 -4.32 -6.48 -15.12 1.08 -15.12S7.56 -6.48 0 0z" fill="#FFFFFF"/>
    </g>
    <g transform="translate(32 32) rotate(180)">
      <path d="M0 0C-7.56 -4.32 -6.48 -15.12 1.08 -15.12S7.56 -6.48 0 0z" fill="#FFFFFF"/>
    </g>
    <g transform="translate(32 32) rotate(270)">
      <path d="M0 0C-7.56 -4.32 -6.48 -15.12 1.08 -15.12S7.56 -6.48 0 0z" fill="#FFFFFF"/>
    </g>
    <circle cx="32" cy="32" r="4" fill="#FFC933"/>
  `),
};
