import { defineStateMachine } from '../core';
import type { PaymentStatus, RefundStatus } from './types';

export type PaymentEvent = 'capture' | 'decline' | 'abandon' | 'refund_in_full';

/** Only the gateway's results and deadlines move a payment, so no user is an actor. */
export const paymentMachine = defineStateMachine<PaymentStatus, PaymentEvent>([
  { from: ['pending', 'failed'], event: 'capture', actors: ['system'], to: 'captured' },
  { from: ['pending'], event: 'decline', actors: ['system'], to: 'failed' },
  { from: ['pending'], event: 'abandon', actors: ['system'], to: 'failed' },
  { from: ['captured'], event: 'refund_in_full', actors: ['system'], to: 'refunded' },
]);

export type RefundEvent = 'succeed' | 'fail';

export const refundMachine = defineStateMachine<RefundStatus, RefundEvent>([
  { from: ['pending', 'failed'], event: 'succeed', actors: ['system'], to: 'done' },
  { from: ['pending', 'failed'], event: 'fail', actors: ['system'], to: 'failed' },
]);
