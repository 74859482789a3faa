import type { Area } from '../core/area';

export const requestArea: Area = {};
