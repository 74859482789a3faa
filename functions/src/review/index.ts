import type { Area } from '../core/area';

export const reviewArea: Area = {};
