import type { Area } from '../core/area';

export const operatorArea: Area = {};
