import { randomUUID } from 'node:crypto';

import { CHECKOUT_RETURN_URL } from '@bulbit/domain';
import { beforeEach, describe, expect, test } from 'vitest';

const AMOUNT_KRW = 137_000;
const DETAILS = { title: '밝은전기', returnUrl: CHECKOUT_RETURN_URL };

/**
 * The tests that every `PaymentGateway` must pass. `createSubject` returns `{ gateway, authorize, decline }`:
 * the last two take a reference and finish its checkout as a customer does, in the vendor's sandbox.
 */
export function describePaymentGateway(name, createSubject) {
  describe(`${name} as a PaymentGateway`, () => {
    let subject;
    let gateway;
    let reference;
    let checkout;

    beforeEach(async () => {
      subject = await createSubject();
      gateway = subject.gateway;
      reference = `request-${randomUUID()}-1`;
      checkout = await gateway.createPayment(AMOUNT_KRW, reference, DETAILS);
    });

    async function capturePayment() {
      await subject.authorize(reference);
      return gateway.confirm(reference);
    }

    const refund = (amountKrw, key) => gateway.refundPayment(reference, amountKrw, `${reference}:${key}`);

    test('a new payment is open and has a checkout URL', async () => {
      expect(new URL(checkout.checkoutUrl).protocol).toMatch(/^https?:$/);
      expect(await gateway.getPayment(reference)).toEqual({ status: 'open' });
    });

    test('an unknown reference is open', async () => {
      expect(await gateway.getPayment(randomUUID())).toEqual({ status: 'open' });
    });

    test('creating a reference again keeps its progress', async () => {
      await subject.authorize(reference);
      await gateway.createPayment(AMOUNT_KRW, reference, DETAILS);
      expect(await gateway.getPayment(reference)).toEqual({ status: 'authorized' });
    });

    test('confirm does not charge an unfinished checkout', async () => {
      expect(await gateway.confirm(reference)).toEqual({ status: 'open' });
    });

    test('confirm captures the authorized amount', async () => {
      expect(await capturePayment()).toEqual({
        status: 'captured',
        amountKrw: AMOUNT_KRW,
        capturedAt: expect.any(Number),
        providerRef: expect.any(String),
      });
    });

    test('a repeated confirm and getPayment both return the first capture', async () => {
      const capture = await capturePayment();
      expect(await gateway.confirm(reference)).toEqual(capture);
      expect(await gateway.getPayment(reference)).toEqual(capture);
    });

    test('a declined payment has a reason and cannot be confirmed', async () => {
      await subject.decline(reference);
      expect(await gateway.confirm(reference)).toEqual({ status: 'declined', reason: expect.any(String) });
    });

    test('an uncaptured payment cannot be refunded', async () => {
      await subject.authorize(reference);
      await expect(refund(1, 'a')).rejects.toThrow();
    });

    test('a repeated idempotency key refunds once', async () => {
      await capturePayment();
      await refund(100_000, 'a');
      await refund(100_000, 'a');
      await expect(refund(37_000, 'b')).resolves.toBeUndefined();
    });

    test('partial refunds cannot exceed the capture', async () => {
      await capturePayment();
      await refund(100_000, 'a');
      await expect(refund(37_001, 'b')).rejects.toThrow();
    });
  });
}
