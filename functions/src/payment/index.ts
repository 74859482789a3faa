import type { Area } from '../core/area';

export const paymentArea: Area = {};
