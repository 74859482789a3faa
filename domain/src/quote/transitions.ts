import { defineStateMachine } from '../core';
import type { QuoteStatus } from './types';

export type QuoteEvent = 'withdraw' | 'accept' | 'revert_acceptance' | 'decline' | 'expire';

export const quoteMachine = defineStateMachine<QuoteStatus, QuoteEvent>([
  { from: ['sent'], event: 'withdraw', actors: ['pro', 'system'], to: 'withdrawn' },
  { from: ['sent'], event: 'accept', actors: ['customer'], to: 'accepted' },
  { from: ['accepted'], event: 'revert_acceptance', actors: ['customer', 'system'], to: 'sent' },
  { from: ['sent'], event: 'decline', actors: ['system'], to: 'declined' },
  { from: ['sent'], event: 'expire', actors: ['system'], to: 'expired' },
]);
