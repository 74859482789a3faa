import type { Area } from '../core/area';

export const chatArea: Area = {};
