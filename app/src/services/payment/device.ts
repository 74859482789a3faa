import { CHECKOUT_RETURN_URL } from '@bulbit/domain';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { CheckoutBrowser } from './types';

export function createDeviceCheckout(): CheckoutBrowser {
  return {
    async open(checkoutUrl) {
      // Without an ephemeral session, iOS first asks whether the app may use the site "to sign in".
      await openAuthSessionAsync(checkoutUrl, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
    },
  };
}
