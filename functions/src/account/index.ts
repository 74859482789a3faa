import type { Area } from '../core/area';
import { cancelDeletion, eraseDeletedAccounts, requestDeletion } from './deletion';

export const accountArea: Area = {
  callables: [requestDeletion, cancelDeletion],
  sweeps: [eraseDeletedAccounts],
};
