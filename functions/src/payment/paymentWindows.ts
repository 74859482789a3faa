import { getDocumentPath, type CollectionPath, type DocumentPath, type EpochMs } from '@bulbit/domain';

/** Exists while its request is `accepted`, and makes unpaid acceptances queryable. Its id is the request's. */
export interface PaymentWindow {
  id: string;
  customer_id: string;
  pro_id: string;
  due_at: EpochMs;
}

export const PAYMENT_WINDOWS: CollectionPath<PaymentWindow> = 'payment_windows';

export function getPaymentWindowPath(requestId: string): DocumentPath<PaymentWindow> {
  return getDocumentPath(PAYMENT_WINDOWS, requestId);
}
