import { defineStateMachine } from '../core';
import type { ProStatus } from './types';

export type ProEvent = 'resubmit' | 'approve' | 'reject' | 'suspend' | 'restore' | 'require_resubmission';

export const proMachine = defineStateMachine<ProStatus, ProEvent>([
  { from: ['pending', 'verified', 'rejected'], event: 'resubmit', actors: ['pro'], to: 'pending' },
  { from: ['pending'], event: 'approve', actors: ['operator'], to: 'verified' },
  { from: ['pending'], event: 'reject', actors: ['operator'], to: 'rejected' },
  { from: ['pending', 'verified', 'rejected'], event: 'suspend', actors: ['operator'], to: 'suspended' },
  { from: ['suspended'], event: 'restore', actors: ['operator'], to: 'verified' },
  // Lifting a suspension must not verify a license that nobody approved.
  { from: ['suspended'], event: 'require_resubmission', actors: ['operator'], to: 'rejected' },
]);
