import type { Area } from '../core/area';

export const proArea: Area = {};
