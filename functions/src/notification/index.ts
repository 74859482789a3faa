import type { Area } from '../core/area';

export const notificationArea: Area = {};
