import { expect, test } from 'vitest';

import { describePaymentGateway } from '../../../tests/contracts/paymentGateway';
import { createFakeClock } from '../clock';
import { createFakeGateway } from '.';
import { renderCheckoutPage } from './checkoutPage';

describePaymentGateway('The fake gateway', () => {
  const { gateway, controls } = createFakeGateway('http://127.0.0.1/checkout', createFakeClock());
  return {
    gateway,
    authorize: (reference) => controls.completeCheckout(reference, 'success'),
    decline: (reference) => controls.completeCheckout(reference, 'decline'),
  };
});

test.each([
  ['<b>x</b>', '&lt;b&gt;x&lt;/b&gt;'],
  ['{{count}}', '{{count}}'],
  ['$t(key)', '$t(key)'],
])('failure case 20: the checkout page shows %s as typed', (title, expectedHtml) => {
  expect(renderCheckoutPage({ title, amountKrw: 1000 })).toContain(`<h1>${expectedHtml}</h1>`);
});
