import { createSvg } from './createSvg';

export const SPACE_ILLUSTRATIONS = {
  space_apartment: createSvg(`
    <rect x="34" y="22" width="20" height="34" rx="2" fill="#E4E4E0"/>
    <rect x="10" y="8" width="28" height="48" rx="2" fill="#FFFFFF"/>
    <path d="M16 15h5v5h-5zM27 25h5v5h-5zM16 35h5v5h-5z" fill="#FFC933"/>
    <path d="M27 15h5v5h-5zM16 25h5v5h-5zM27 35h5v5h-5z" fill="#FFFFFF"/>
    <path d="M20 56v-9h8v9M44 30h4M44 38h4M44 46h4M5 56h54"/>
  `),
  space_house: createSvg(`
    <path d="M43 20v-8h6v14" fill="#E4E4E0"/>
    <path d="M13 30v26h38V30L32 13z" fill="#FFFFFF"/>
    <path d="M7 33 32 10l25 23"/>
    <rect x="19" y="35" width="11" height="11" rx="1" fill="#FFC933"/>
    <path d="M24.5 35v11M19 40.5h11"/>
    <path d="M36 56V37h9v19" fill="#E4E4E0"/>
    <path d="M5 56h54"/>
  `),
  space_office: createSvg(`
    <rect x="12" y="14" width="26" height="18" rx="2" fill="#FFFFFF"/>
    <path d="M25 32v7M19 39h12"/>
    <path d="M17 20h10M17 25h16"/>
    <path d="M52 39l3-13-6-8"/>
    <path d="M41 22a7 7 0 0 1 12-7z" fill="#FFC933"/>
    <rect x="6" y="39" width="52" height="5" rx="1.5" fill="#E4E4E0"/>
    <path d="M11 44v12M53 44v12"/>
  `),
  space_shop: createSvg(`
    <path d="M12 28v28h40V28" fill="#FFFFFF"/>
    <path d="M12 11h40l5 13H7z" fill="#FFFFFF"/>
    <path d="M7 24a6.25 6 0 0 0 12.5 0zM32 24a6.25 6 0 0 0 12.5 0z" fill="#FFC933"/>
    <path d="M19.5 24a6.25 6 0 0 0 12.5 0zM44.5 24a6.25 6 0 0 0 12.5 0z" fill="#FFFFFF"/>
    <rect x="17" y="37" width="14" height="11" rx="1" fill="#FFC933"/>
    <path d="M37 56V37h10v19" fill="#E4E4E0"/>
    <path d="M5 56h54"/>
  `),
  space_other: createSvg(`
    <ellipse cx="32" cy="53" rx="16" ry="4" fill="#E4E4E0"/>
    <path d="M32 53S16 38 16 25a16 16 0 0 1 32 0c0 13-16 28-16 28z" fill="#FFFFFF"/>
    <circle cx="32" cy="25" r="6" fill="#FFC933"/>
  `),
};
