import type { Endpoint } from '../../../functions/src/core/area';
import type { Clock } from '../../../functions/src/core/dependencies';
import type { PaymentGateway } from '../../../functions/src/payment/gateway';

export interface FakeGateway {
  gateway: PaymentGateway;
  /** Asynchronous functions that join the dev controls. */
  controls: Record<never, never>;
  /** Serves the checkout page, as the function `checkout`. */
  handleCheckout: Endpoint['handle'];
}

export function createFakeGateway(checkoutUrl: string, _clock: Clock): FakeGateway {
  return {
    gateway: { createPayment: async () => ({ checkoutUrl }) },
    controls: {},
    handleCheckout: async (_request, response) => void response.sendStatus(404),
  };
}
