import type { Area } from '../core/area';

export const orderArea: Area = {};
