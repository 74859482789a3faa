import type { legal as korean } from '../ko/legal';

export const legal: typeof korean = {};
