import {
  getLatestPaymentQuery,
  getOrderPayableState,
  getRequestPayableState,
  paths,
  type PayableState,
  type Payment,
  type PaymentTarget,
} from '@bulbit/domain';

import type { Reader } from '../core/database';

/** Returns `closed` for a target that is missing or belongs to another customer. */
export async function getPayableState(
  reader: Reader,
  customerId: string,
  target: PaymentTarget,
): Promise<PayableState> {
  if (target.kind === 'request') {
    const request = await reader.find(paths.request(target.id));
    return request?.customer_id === customerId ? getRequestPayableState(request) : { status: 'closed' };
  }
  const order = await reader.find(paths.order(target.id));
  return order?.customer_id === customerId ? getOrderPayableState(order) : { status: 'closed' };
}

export async function findLatestPayment(
  reader: Reader,
  customerId: string,
  target: PaymentTarget,
): Promise<Payment | null> {
  const [payment] = await reader.list(getLatestPaymentQuery(customerId, target));
  return payment ?? null;
}
