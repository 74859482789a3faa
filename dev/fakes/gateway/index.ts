import { sum } from 'es-toolkit';

import type { Endpoint } from '../../../functions/src/core/area';
import type { Clock } from '../../../functions/src/core/dependencies';
import type { PaymentGateway } from '../../../functions/src/payment/gateway';
import { CHECKOUT_OUTCOMES, getChargeState, type Charge, type CheckoutOutcome } from './charges';
import { readCheckoutFont } from './checkoutFont';
import { renderCheckoutPage, renderMissingPage, renderReturnPage } from './checkoutPage';

export type GatewayFault = 'none' | 'unreachable' | 'refund_failure';

/** The money that has moved for one reference. */
export interface ChargeBalance {
  reference: string;
  capturedKrw: number;
  refundedKrw: number;
}

export interface FakeGateway {
  gateway: PaymentGateway;
  /** Asynchronous functions that join the dev controls. */
  controls: {
    /** Does what a customer does on the checkout page. The first outcome stands. */
    completeCheckout(reference: string, outcome: CheckoutOutcome): Promise<void>;
    setGatewayFault(fault: GatewayFault): Promise<void>;
    listCharges(): Promise<ChargeBalance[]>;
    resetGateway(): Promise<void>;
  };
  /** Serves the checkout page, as the function `checkout`. */
  handleCheckout: Endpoint['handle'];
}

/** With the outcome `refund_failure`, this many refund calls fail before one succeeds. */
const FAILING_REFUND_CALL_COUNT = 2;

export function createFakeGateway(checkoutUrl: string, clock: Clock): FakeGateway {
  const charges = new Map<string, Charge>();
  let fault: GatewayFault = 'none';

  function assertReachable(): void {
    if (fault === 'unreachable') throw new Error('The gateway timed out with fault=unreachable');
  }

  function getCharge(reference: string): Charge {
    const charge = charges.get(reference);
    if (!charge) throw new Error(`No charge has reference=${reference}`);
    return charge;
  }

  function getBalance(charge: Charge): ChargeBalance {
    const state = getChargeState(charge, clock.getTime());
    return {
      reference: charge.reference,
      capturedKrw: state.status === 'captured' ? state.amountKrw : 0,
      refundedKrw: sum([...charge.refundKrwByKey.values()]),
    };
  }

  const gateway: PaymentGateway = {
    async createPayment(amountKrw, reference, details) {
      assertReachable();
      if (!charges.has(reference)) {
        const progress = { outcome: null, confirmedAt: null, refundKrwByKey: new Map(), refundCallCount: 0 };
        charges.set(reference, { ...details, ...progress, reference, amountKrw });
      }
      return { checkoutUrl: `${checkoutUrl}?reference=${encodeURIComponent(reference)}` };
    },
    async getPayment(reference) {
      assertReachable();
      const charge = charges.get(reference);
      return charge ? getChargeState(charge, clock.getTime()) : { status: 'open' };
    },
    async confirm(reference) {
      assertReachable();
      const charge = getCharge(reference);
      const now = clock.getTime();
      if (getChargeState(charge, now).status === 'authorized') charge.confirmedAt = now;
      const state = getChargeState(charge, now);
      if (state.status === 'processing') throw new Error(`confirm timed out for reference=${reference}`);
      return state;
    },
    async refundPayment(reference, amountKrw, idempotencyKey) {
      assertReachable();
      const charge = getCharge(reference);
      if (charge.refundKrwByKey.has(idempotencyKey)) return;
      charge.refundCallCount += 1;
      const isFailing =
        charge.outcome === 'refund_failure' && charge.refundCallCount <= FAILING_REFUND_CALL_COUNT;
      if (isFailing || fault === 'refund_failure')
        throw new Error(`The refund failed for reference=${reference}`);
      const { capturedKrw, refundedKrw } = getBalance(charge);
      if (amountKrw > capturedKrw - refundedKrw) {
        throw new Error(`amountKrw=${amountKrw} exceeds the balance of reference=${reference}`);
      }
      charge.refundKrwByKey.set(idempotencyKey, amountKrw);
    },
  };

  return {
    gateway,
    controls: {
      async completeCheckout(reference, outcome) {
        getCharge(reference).outcome ??= outcome;
      },
      async setGatewayFault(nextFault) {
        fault = nextFault;
      },
      listCharges: async () => [...charges.values()].map(getBalance),
      async resetGateway() {
        charges.clear();
        fault = 'none';
      },
    },
    async handleCheckout({ query, body, method }, response) {
      if ('font' in query) {
        response
          .set('Cache-Control', 'max-age=86400')
          .type('otf')
          .send(await readCheckoutFont());
        return;
      }
      const charge = typeof query.reference === 'string' ? charges.get(query.reference) : undefined;
      response.set('Cache-Control', 'no-store').type('html');
      if (!charge) {
        response.status(404).send(renderMissingPage());
        return;
      }
      if (method === 'POST')
        charge.outcome ??= CHECKOUT_OUTCOMES.find((outcome) => outcome === body?.outcome) ?? null;
      response.send(charge.outcome === null ? renderCheckoutPage(charge) : renderReturnPage(charge));
    },
  };
}
