import type { Area } from '../core/area';

export const accountArea: Area = {};
