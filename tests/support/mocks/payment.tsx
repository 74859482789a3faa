import { openAuthSessionAsync } from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeEach(() => {
  openAuthSessionAsync.mockReset().mockResolvedValue({ type: 'dismiss' });
});

/**
 * Sets what the customer does on the checkout page. With `isDismissed` the browser closes without the
 * redirect. By default the customer closes it and does nothing.
 */
export function setCheckoutOutcome(controls, outcome, { isDismissed = false } = {}) {
  openAuthSessionAsync.mockImplementation(async (checkoutUrl, returnUrl) => {
    await controls.completeCheckout(decodeURIComponent(checkoutUrl.split('reference=')[1]), outcome);
    return isDismissed ? { type: 'dismiss' } : { type: 'success', url: returnUrl };
  });
}
