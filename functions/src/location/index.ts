import type { Area } from '../core/area';

export const locationArea: Area = {};
