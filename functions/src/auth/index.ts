import type { Area } from '../core/area';

export const authArea: Area = {};
