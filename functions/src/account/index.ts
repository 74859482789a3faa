import type { Area } from '../core/area';
import { cancelDeletion, eraseDeletedAccounts, requestDeletion } from './deletion';
import { deleteExpiredSuspensions } from './retainedSuspension';

export const accountArea: Area = {
  callables: [requestDeletion, cancelDeletion],
  sweeps: [eraseDeletedAccounts, deleteExpiredSuspensions],
};
