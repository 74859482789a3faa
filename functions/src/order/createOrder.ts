import {
  DURATIONS_MS,
  formatAddress,
  getMaterialsTotal,
  type Address,
  type EpochMs,
  type MaterialOrder,
} from '@bulbit/domain';

type OrderSource = Pick<MaterialOrder, 'id' | 'customer_id' | 'items' | 'recipient_name' | 'recipient_phone'>;

/** The carrier reads Korean, and needs the province, because district names such as 중구 repeat. */
async function formatShippingAddress({ district, ...address }: Address): Promise<string> {
  const { getDistrict } = await import('../location/geocoder');
  const name = getDistrict(district.code)?.full_name ?? district.name;
  return formatAddress({ ...address, district: { ...district, name } }, 'ko');
}

/** Returns a new order that awaits payment. */
export async function createOrder(
  { address, ...source }: OrderSource & { address: Address },
  now: EpochMs,
): Promise<MaterialOrder> {
  return {
    ...source,
    job_id: null,
    payment_id: null,
    total_krw: getMaterialsTotal(source.items),
    ship_address: await formatShippingAddress(address),
    status: 'pending_payment',
    created_at: now,
    payment_due_at: now + DURATIONS_MS.paymentWindow,
    paid_at: null,
    shipment: null,
    delivered_at: null,
    cancellation: null,
  };
}
