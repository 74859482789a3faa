import {
  DURATIONS_MS,
  formatAddress,
  getMaterialsTotal,
  type Address,
  type EpochMs,
  type MaterialOrder,
} from '@bulbit/domain';

type OrderSource = Pick<MaterialOrder, 'id' | 'customer_id' | 'items' | 'recipient_name' | 'recipient_phone'>;

/** Returns a new order that awaits payment. The address is in Korean, because the carrier reads it. */
export function createOrder(
  { address, ...source }: OrderSource & { address: Address },
  now: EpochMs,
): MaterialOrder {
  return {
    ...source,
    job_id: null,
    payment_id: null,
    total_krw: getMaterialsTotal(source.items),
    ship_address: formatAddress(address, 'ko'),
    status: 'pending_payment',
    created_at: now,
    payment_due_at: now + DURATIONS_MS.paymentWindow,
    paid_at: null,
    shipment: null,
    delivered_at: null,
    cancellation: null,
  };
}
