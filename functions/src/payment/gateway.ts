import { SECOND_MS, type DeclineReason, type EpochMs } from '@bulbit/domain';
import { withTimeout } from 'es-toolkit';

const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

export interface GatewayCapture {
  status: 'captured';
  amountKrw: number;
  capturedAt: EpochMs;
  /** The vendor's own id of the charge. */
  providerRef: string;
}

/**
 * - `open`: the customer has not finished the checkout, or the gateway does not know the reference.
 * - `authorized`: the customer has finished it, and nothing is charged until `confirm`.
 * - `processing`: the gateway is charging and has no result yet.
 * - `declined` and `captured` are final.
 */
export type GatewayPayment =
  | { status: 'open' | 'authorized' | 'processing' }
  | { status: 'declined'; reason: DeclineReason }
  | GatewayCapture;

export interface CheckoutDetails {
  /** What the customer pays for. It holds text that users typed. */
  title: string;
  /** The checkout page opens this URL when it ends. */
  returnUrl: string;
}

/**
 * A payment vendor's adapter. Every method is idempotent, and a rejection, a timeout included, means that the
 * result is unknown. `tests/contracts/paymentGateway.ts` holds the tests that an adapter must pass.
 */
export interface PaymentGateway {
  createPayment(
    amountKrw: number,
    reference: string,
    details: CheckoutDetails,
  ): Promise<{ checkoutUrl: string }>;
  /** Charges an authorized payment, and changes no other. */
  confirm(reference: string): Promise<GatewayPayment>;
  getPayment(reference: string): Promise<GatewayPayment>;
  /** Resolves once the refund is made. It never refunds a key twice, or more than was captured. */
  refundPayment(reference: string, amountKrw: number, idempotencyKey: string): Promise<void>;
}

/** Rejects when the gateway does not reply in time, so that one stalled call cannot use up a sweep's run. */
export function callGateway<Result>(call: () => Promise<Result>): Promise<Result> {
  return withTimeout(call, GATEWAY_TIMEOUT_MS);
}
