import { createSvg } from './createSvg';

export const TASK_ILLUSTRATIONS = {
  task_lighting: createSvg(`
    <path d="M32 5v11"/>
    <rect x="27" y="14" width="10" height="7" rx="2" fill="#1A1A18"/>
    <path d="M24 39a8 8 0 0 0 16 0z" fill="#FFC933"/>
    <path d="M11 39a21 19 0 0 1 42 0z" fill="#FFFFFF"/>
    <path d="M32 53v5M19 49l-3 4M45 49l3 4"/>
  `),
  task_outlet_switch: createSvg(`
    <rect x="9" y="9" width="46" height="46" rx="10" fill="#FFFFFF"/>
    <circle cx="32" cy="32" r="15" fill="#FFC933"/>
    <circle cx="26" cy="32" r="1.8" fill="#1A1A18"/>
    <circle cx="38" cy="32" r="1.8" fill="#1A1A18"/>
    <path d="M32 17v4M32 43v4"/>
  `),
  task_breaker_panel: createSvg(`
    <rect x="6" y="12" width="52" height="40" rx="5" fill="#FFFFFF"/>
    <rect x="12" y="20" width="40" height="21" rx="2" fill="#E4E4E0"/>
    <path d="M25.3 20v21M38.6 20v21"/>
    <rect x="15.5" y="24" width="6" height="7" rx="1" fill="#FFFFFF"/>
    <rect x="29" y="24" width="6" height="7" rx="1" fill="#FFFFFF"/>
    <rect x="42.3" y="30" width="6" height="7" rx="1" fill="#FFC933"/>
    <path d="M27 46.5h10"/>
  `),
  task_leakage_check: createSvg(`
    <path d="m41 41 14 14" stroke-width="6"/>
    <circle cx="27" cy="27" r="19" fill="#FFFFFF"/>
    <path d="M30 14 19 29h7l-2 11 11-15h-7z" fill="#FFC933"/>
  `),
  task_other: createSvg(`
    <path d="M23 24v-6a3 3 0 0 1 3-3h12a3 3 0 0 1 3 3v6"/>
    <rect x="8" y="24" width="48" height="28" rx="4" fill="#FFFFFF"/>
    <path d="M8 36v-8a4 4 0 0 1 4-4h40a4 4 0 0 1 4 4v8z" fill="#FFC933"/>
    <rect x="28" y="32" width="8" height="9" rx="2" fill="#FFFFFF"/>
  `),
};
