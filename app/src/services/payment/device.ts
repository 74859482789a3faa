import type { CheckoutBrowser } from './types';

// PENDING: its owner replaces this body.
export function createDeviceCheckout(): CheckoutBrowser {
  return {};
}
