import { z } from 'zod';

/** The kinds of work. Tasks, materials and professionals share them. */
export const CATEGORIES = ['lighting', 'outlet_switch', 'breaker_panel', 'leakage_check', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const categorySchema = z.enum(CATEGORIES);
