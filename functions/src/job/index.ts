import type { Area } from '../core/area';

export const jobArea: Area = {};
