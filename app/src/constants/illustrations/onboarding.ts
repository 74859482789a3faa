import { createSvg } from './createSvg';

export const ONBOARDING_ILLUSTRATIONS = {
  role_customer: createSvg(`
    <path d="M18 36V22a14 14 0 0 1 28 0v14a3 3 0 0 1-3 3H21a3 3 0 0 1-3-3z" fill="#1A1A18"/>
    <path d="M12 57v-2c0-8 7-12 15-12h10c8 0 15 4 15 12v2z" fill="#FFC933"/>
    <path d="M27 36v7a5 5 0 0 0 10 0v-7z" fill="#FFFFFF"/>
    <path d="M21 23c6 0 11-2 14-6 2 3 4 5 8 6v5a11 11 0 0 1-22 0z" fill="#FFFFFF"/>
    <circle cx="28" cy="28" r="1.3" fill="#1A1A18" stroke="none"/>
    <circle cx="36" cy="28" r="1.3" fill="#1A1A18" stroke="none"/>
    <path d="M29.5 32.5q2.5 2 5 0"/>
    <path d="M21 53v4M43 53v4"/>
  `),
  role_pro: createSvg(`
    <path d="M12 57v-2c0-8 7-12 15-12h10c8 0 15 4 15 12v2z" fill="#E4E4E0"/>
    <path d="M27 37v6l5 5 5-5v-6z" fill="#FFFFFF"/>
    <path d="M22 44v13M42 44v13M22 52h20"/>
    <path d="M21 24v5a11 11 0 0 0 22 0v-5z" fill="#FFFFFF"/>
    <path d="M18 22a14 13 0 0 1 28 0z" fill="#FFC933"/>
    <path d="M28.5 16V8.5a1.5 1.5 0 0 1 1.5-1.5h4a1.5 1.5 0 0 1 1.5 1.5V16" fill="#FFC933"/>
    <rect x="15" y="21" width="34" height="4" rx="2" fill="#FFC933"/>
    <circle cx="28" cy="30" r="1.3" fill="#1A1A18" stroke="none"/>
    <circle cx="36" cy="30" r="1.3" fill="#1A1A18" stroke="none"/>
    <path d="M29.5 34.5q2.5 2 5 0"/>
  `),
  license_contractor: createSvg(`
    <rect x="11" y="6" width="38" height="49" rx="4" fill="#FFFFFF"/>
    <path d="M24 25V13h10v12M34 18h5v7" fill="#E4E4E0"/>
    <path d="M19 25h22M28 17h2M28 21h2M19 33h15M19 39h11M19 45h8"/>
    <path d="m41 48-2 11 7-3 7 3-2-11" fill="#E4E4E0"/>
    <circle cx="46" cy="43" r="9" fill="#FFC933"/>
    <path d="m42 43 3 3 5-6"/>
  `),
  license_individual: createSvg(`
    <rect x="13" y="12" width="38" height="46" rx="5" fill="#FFFFFF"/>
    <rect x="27" y="6" width="10" height="10" rx="2" fill="#E4E4E0"/>
    <circle cx="29" cy="27" r="5" fill="#E4E4E0"/>
    <path d="M20 42a9 7 0 0 1 18 0z" fill="#E4E4E0"/>
    <path d="M20 50h12"/>
    <circle cx="47" cy="46" r="11" fill="#FFC933"/>
    <path d="m48.5 39.5-6 7.5H47l-1.5 5.5 6-7.5H47z" fill="#1A1A18" stroke-width="1"/>
  `),
  id_card: createSvg(`
    <rect x="5" y="13" width="54" height="38" rx="5" fill="#FFFFFF"/>
    <rect x="11" y="20" width="19" height="24" rx="2" fill="#FFC933"/>
    <path d="M14 44v-1a6.5 6 0 0 1 13 0v1z" fill="#FFFFFF"/>
    <circle cx="20.5" cy="29.5" r="4" fill="#FFFFFF"/>
    <path d="M36 23h16M36 29h10"/>
    <rect x="36" y="36" width="16" height="8" rx="2" fill="#E4E4E0"/>
  `),
  map_area: createSvg(`
    <path d="m6 19 17-5 18 5 17-5v37l-17 5-18-5-17 5z" fill="#FFFFFF"/>
    <path d="M23 14v37M41 19v37"/>
    <ellipse cx="32" cy="38" rx="15" ry="7" fill="#E4E4E0"/>
    <path d="M32 37s-10 -9.5 -10 -18a10 10 0 0 1 20 0c0 8.5 -10 18 -10 18z" fill="#FFC933"/>
    <circle cx="32" cy="19" r="3.5" fill="#FFFFFF"/>
  `),
};
