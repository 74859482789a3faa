import { defineStateMachine } from '../core';
import type { OrderStatus } from './types';

export type OrderEvent = 'capture_payment' | 'expire' | 'cancel' | 'ship' | 'correct_shipment' | 'deliver';

export const orderMachine = defineStateMachine<OrderStatus, OrderEvent>([
  { from: ['pending_payment'], event: 'capture_payment', actors: ['system'], to: 'paid' },
  { from: ['pending_payment'], event: 'expire', actors: ['system'], to: 'cancelled' },
  { from: ['pending_payment'], event: 'cancel', actors: ['customer'], to: 'cancelled' },
  { from: ['paid'], event: 'cancel', actors: ['customer', 'operator', 'system'], to: 'cancelled' },
  { from: ['paid'], event: 'ship', actors: ['operator'], to: 'shipped' },
  { from: ['shipped'], event: 'correct_shipment', actors: ['operator'], to: 'shipped' },
  { from: ['shipped'], event: 'deliver', actors: ['customer', 'operator'], to: 'delivered' },
]);
