import type { Payout } from '@bulbit/domain';

/** A canceled payout keeps its `net_krw`, but nothing is paid. */
export function getPayableNet({ status, net_krw }: Payout): number {
  return status === 'cancelled' ? 0 : net_krw;
}
