import { defineStateMachine } from '../core';
import type { PayoutStatus } from './types';

export const PAYOUT_EVENTS = ['complete_job', 'refund_job', 'record_transfer'] as const;
export type PayoutEvent = (typeof PAYOUT_EVENTS)[number];

export const payoutMachine = defineStateMachine<PayoutStatus, PayoutEvent>([
  { from: ['held'], event: 'complete_job', actors: ['system'], to: 'eligible' },
  { from: ['held'], event: 'refund_job', actors: ['system'], to: 'cancelled' },
  { from: ['eligible'], event: 'record_transfer', actors: ['operator'], to: 'paid' },
]);
