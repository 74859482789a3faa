import type { Area } from '../core/area';
import { submitProApplication, updateProSettings } from './application';
import { getNearbyRequest, listFeed } from './feed';
import { approvePro, rejectPro, restorePro, suspendProCallable } from './verification';

export const proArea: Area = {
  callables: [
    submitProApplication,
    updateProSettings,
    approvePro,
    rejectPro,
    suspendProCallable,
    restorePro,
    listFeed,
    getNearbyRequest,
  ],
};
