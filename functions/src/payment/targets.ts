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
import { findOwnedDocument } from '../core/ownership';

/** Returns `closed` for a missing target, and refuses another customer's. */
export async function getPayableState(
  reader: Reader,
  customerId: string,
  target: PaymentTarget,
): Promise<PayableState> {
  if (target.kind === 'request') {
    const request = await findOwnedDocument(reader, paths.request(target.id), 'customer_id', {
      id: customerId,
    });
    return request ? getRequestPayableState(request) : { status: 'closed' };
  }
  const order = await findOwnedDocument(reader, paths.order(target.id), 'customer_id', { id: customerId });
  return order ? getOrderPayableState(order) : { status: 'closed' };
}

export async function findLatestPayment(
  reader: Reader,
  customerId: string,
  target: PaymentTarget,
): Promise<Payment | null> {
  const [payment] = await reader.list(getLatestPaymentQuery(customerId, target));
  return payment ?? null;
}
