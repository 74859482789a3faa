import type { CheckoutBrowser } from '../../app/src/services/payment/types';

const POLL_INTERVAL_MS = 200;

/** Opens the checkout in a popup. A window of another origin has no close event, so this polls. */
export function createPreviewCheckout(): CheckoutBrowser {
  return {
    open: (checkoutUrl) =>
      new Promise((resolve, reject) => {
        const popup = window.open(checkoutUrl, 'checkout', 'popup,width=420,height=760');
        if (!popup) return reject(new Error(`The browser blocked the popup for checkoutUrl=${checkoutUrl}`));
        const timer = setInterval(() => {
          if (!popup.closed) return;
          clearInterval(timer);
          resolve();
        }, POLL_INTERVAL_MS);
      }),
  };
}
