import type { Area } from '../core/area';

export const mediaArea: Area = {};
