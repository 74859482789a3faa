import type { Area } from '../core/area';

export const materialArea: Area = {};
