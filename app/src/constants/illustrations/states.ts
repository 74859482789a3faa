import { createSvg } from './createSvg';

export const STATE_ILLUSTRATIONS = {
  state_offline: createSvg(`
    <g transform="rotate(-45 32 32)">
      <path d="M0 32h9M55 32h9M23 27h7M23 37h7"/>
      <path d="M21 22h-3a10 10 0 0 0 0 20h3z" fill="#FFC933"/>
      <rect x="20" y="20" width="4" height="24" rx="1.5" fill="#FFFFFF"/>
      <path d="M43 22h3a10 10 0 0 1 0 20h-3z" fill="#E4E4E0"/>
      <rect x="39" y="20" width="4" height="24" rx="1.5" fill="#FFFFFF"/>
      <path d="M32 15v-5M32 49v5"/>
    </g>
  `),
  state_error: createSvg(`
    <path d="M28 54a4 4 0 0 0 8 0z" fill="#1A1A18"/>
    <path d="M24 44c0-7-10-9-10-20a18 18 0 0 1 36 0c0 11-10 13-10 20z" fill="#FFFFFF"/>
    <path d="m36 6.5-6 9 7 5-7 10"/>
    <path d="m37 20.5 5 1"/>
    <rect x="23" y="44" width="18" height="10" rx="3" fill="#FFC933"/>
    <path d="M23 49h18M54 12l4-3M10 12 6 9"/>
  `),
  state_pending: createSvg(`
    <path d="M18 12h28v5c0 8-10 11-10 15s10 7 10 15v5H18v-5c0-8 10-11 10-15S18 25 18 17z" fill="#FFFFFF"/>
    <path d="M24 20h16c-2 3-6 5-8 8-2-3-6-5-8-8zM22 52c2-5 7-7 10-9 3 2 8 4 10 9z" fill="#FFC933"/>
    <path d="M32 35v3"/>
    <rect x="13" y="6" width="38" height="6" rx="2" fill="#E4E4E0"/>
    <rect x="13" y="52" width="38" height="6" rx="2" fill="#E4E4E0"/>
  `),
  state_rejected: createSvg(`
    <path d="M15 7h22l12 12v34a4 4 0 0 1-4 4H15a4 4 0 0 1-4-4V11a4 4 0 0 1 4-4z" fill="#FFFFFF"/>
    <path d="M37 7v9a3 3 0 0 0 3 3h9z" fill="#E4E4E0"/>
    <path d="M19 25h12M19 33h15M19 41h9"/>
    <circle cx="46" cy="46" r="11" fill="#FFC933"/>
    <path d="m42 42 8 8M50 42l-8 8"/>
  `),
  state_locked: createSvg(`
    <path d="M18 29v-8a14 14 0 0 1 28 0v8h-6v-8a8 8 0 0 0-16 0v8z" fill="#E4E4E0"/>
    <rect x="11" y="28" width="42" height="29" rx="6" fill="#FFFFFF"/>
    <path d="M29.5 43.3a5 5 0 1 1 5 0L36 50h-8z" fill="#FFC933"/>
  `),
};
