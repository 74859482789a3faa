import type { Area } from '../core/area';

export const quoteArea: Area = {};
