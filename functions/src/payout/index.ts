import type { Area } from '../core/area';

export const payoutArea: Area = {};
