import type { CheckoutBrowser } from '../../app/src/services/payment/types';

// PENDING: its owner replaces this body.
export function createPreviewCheckout(): CheckoutBrowser {
  return {};
}
