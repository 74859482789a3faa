import type { DocumentQuery, EpochMs } from '../core';
import type { MaterialLine } from '../material/types';
import type { MaterialOrder } from '../order/types';
import { collections } from '../paths';
import type { WorkRequest } from '../request/types';
import { getAcceptanceTotal } from './acceptance';
import type { Payment, PaymentTarget } from './types';

/** The gateway's checkout page ends by opening this URL, which closes the app's browser. */
export const CHECKOUT_RETURN_URL = 'bulbit://checkout-return';

/** What an accepted request or an unpaid order costs, and until when. */
export interface Payable {
  amountKrw: number;
  dueAt: EpochMs;
  quote: { id: string; proName: string; totalKrw: number } | null;
  materials: MaterialLine[];
}

/** `paid` stays after the job or the order has moved on; `closed` means that nothing can be paid. */
export type PayableState = { status: 'due' | 'paid'; payable: Payable } | { status: 'closed' };

export function getRequestPayableState({ status, acceptance }: WorkRequest): PayableState {
  if (!acceptance) return { status: 'closed' };
  const { quote_id, pro_name, quote_krw, materials, payment_due_at } = acceptance;
  return {
    status: status === 'accepted' ? 'due' : 'paid',
    payable: {
      amountKrw: getAcceptanceTotal(quote_krw, materials),
      dueAt: payment_due_at,
      quote: { id: quote_id, proName: pro_name, totalKrw: quote_krw },
      materials,
    },
  };
}

export function getOrderPayableState(order: MaterialOrder): PayableState {
  if (order.status === 'cancelled') return { status: 'closed' };
  return {
    status: order.status === 'pending_payment' ? 'due' : 'paid',
    payable: { amountKrw: order.total_krw, dueAt: order.payment_due_at, quote: null, materials: order.items },
  };
}

/** A request's payment also names its linked order, so the request comes first. */
export function getPaymentTarget(payment: Payment): PaymentTarget {
  if (payment.request_id !== null) return { kind: 'request', id: payment.request_id };
  if (payment.order_id !== null) return { kind: 'order', id: payment.order_id };
  throw new Error(`Payment id=${payment.id} has neither request_id nor order_id`);
}

/** A pending payment is always its target's latest attempt. */
export function getLatestPaymentQuery(customerId: string, target: PaymentTarget): DocumentQuery<Payment> {
  return {
    collection: collections.payments,
    where: [
      ['customer_id', '==', customerId],
      [target.kind === 'request' ? 'request_id' : 'order_id', '==', target.id],
    ],
    orderBy: [['attempt_number', 'desc']],
    limit: 1,
  };
}
