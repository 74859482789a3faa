import { DURATIONS_MS, MINUTE_MS, SECOND_MS, type EpochMs } from '@bulbit/domain';

import type { CheckoutDetails, GatewayPayment } from '../../../functions/src/payment/gateway';

export const CHECKOUT_OUTCOMES = [
  'success',
  'decline',
  'cancel',
  'timeout_without_capture',
  'timeout_with_capture',
  'late_capture',
  'wrong_amount',
  'refund_failure',
] as const;

export type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

/** How long a timed-out charge stays `processing` on the gateway's clock. */
const TIMEOUT_DURATION_MS = 20 * SECOND_MS;
const LATE_CAPTURE_DELAY_MS = DURATIONS_MS.paymentWindow + 5 * MINUTE_MS;

export interface Charge extends CheckoutDetails {
  reference: string;
  amountKrw: number;
  /** What the customer chose on the checkout page. */
  outcome: CheckoutOutcome | null;
  confirmedAt: EpochMs | null;
  refundKrwByKey: Map<string, number>;
  refundCallCount: number;
}

/** Derives the state from the time, so that the fake needs no timer. */
export function getChargeState(charge: Charge, now: EpochMs): GatewayPayment {
  const { reference, amountKrw, outcome, confirmedAt } = charge;
  if (outcome === null) return { status: 'open' };
  if (outcome === 'decline') return { status: 'declined', reason: 'insufficient_funds' };
  if (outcome === 'cancel') return { status: 'declined', reason: 'cancelled' };
  if (confirmedAt === null) return { status: 'authorized' };

  const capture = {
    status: 'captured',
    amountKrw,
    capturedAt: confirmedAt,
    providerRef: `fake-${reference}`,
  } as const;
  const getDelayedResult = (delayMs: number, result: GatewayPayment): GatewayPayment =>
    now < confirmedAt + delayMs ? { status: 'processing' } : result;

  switch (outcome) {
    case 'success':
    case 'refund_failure':
      return capture;
    case 'wrong_amount':
      return { ...capture, amountKrw: Math.ceil(amountKrw / 2) };
    case 'timeout_without_capture':
      return getDelayedResult(TIMEOUT_DURATION_MS, { status: 'declined', reason: 'timed_out' });
    case 'timeout_with_capture':
      return getDelayedResult(TIMEOUT_DURATION_MS, capture);
    case 'late_capture':
      return getDelayedResult(LATE_CAPTURE_DELAY_MS, {
        ...capture,
        capturedAt: confirmedAt + LATE_CAPTURE_DELAY_MS,
      });
  }
}
