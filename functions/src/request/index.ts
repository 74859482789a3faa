import type { Area } from '../core/area';
import { cancelRequest } from './cancelRequest';
import { expireRequests } from './expireRequests';
import { submitRequest } from './submitRequest';

export const requestArea: Area = { callables: [submitRequest, cancelRequest], sweeps: [expireRequests] };
