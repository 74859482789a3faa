import {
  acceptQuoteContract,
  getAcceptanceTotal,
  getOrderPayableState,
  getRequestPayableState,
  paths,
  reconcilePaymentContract,
  startPaymentContract,
  type Job,
  type Payment,
  type PaymentTarget,
  type Quote,
  type User,
  type WorkRequest,
} from '@bulbit/domain';

import type { CheckoutOutcome } from '../fakes/gateway/charges';
import type { Controls } from '../functions/controls';
import { createQuotedRequest, type QuotedRequestOptions } from './quote';

/** Accepts with every picked material, and fills in the contact details that the request lacks. */
export async function acceptSampleQuote(controls: Controls, customer: User, quote: Quote): Promise<void> {
  const request = await controls.get(paths.request(quote.request_id));
  await controls.call(customer, acceptQuoteContract, {
    quote_id: quote.id,
    amount_krw: getAcceptanceTotal(quote.total_krw, request.materials),
    dropped_material_ids: [],
    street: '월드컵로13길 24',
    unit: '302호',
    phone: '010-2345-6789',
  });
}

/** Starts or resumes an attempt, and returns the payment's id. */
export async function startSamplePayment(
  controls: Controls,
  customer: User,
  target: PaymentTarget,
): Promise<string> {
  const state =
    target.kind === 'request'
      ? getRequestPayableState(await controls.get(paths.request(target.id)))
      : getOrderPayableState(await controls.get(paths.order(target.id)));
  if (state.status === 'closed') throw new Error(`The ${target.kind} with id=${target.id} is not payable`);
  const input = { target, amount_krw: state.payable.amountKrw };
  return (await controls.call(customer, startPaymentContract, input)).payment_id;
}

/** Finishes the checkout without the return to the app, and returns the payment's id. */
export async function beginCheckout(
  controls: Controls,
  customer: User,
  target: PaymentTarget,
  outcome: CheckoutOutcome = 'success',
): Promise<string> {
  const paymentId = await startSamplePayment(controls, customer, target);
  await controls.completeCheckout(paymentId, outcome);
  return paymentId;
}

export async function payForTarget(
  controls: Controls,
  customer: User,
  target: PaymentTarget,
  outcome: CheckoutOutcome = 'success',
): Promise<Payment> {
  const paymentId = await beginCheckout(controls, customer, target, outcome);
  await controls.call(customer, reconcilePaymentContract, { target });
  return controls.get(paths.payment(paymentId));
}

export interface AcceptedRequest {
  customer: User;
  pro: User;
  request: WorkRequest;
  quote: Quote;
  target: PaymentTarget;
}

/** Accepts the first quote of a new request. `request` and `quote` are as they were before the acceptance. */
export async function createAcceptedRequest(
  controls: Controls,
  options?: QuotedRequestOptions,
): Promise<AcceptedRequest> {
  const { customer, pros, request, quotes } = await createQuotedRequest(controls, options);
  const [pro, quote] = [pros[0], quotes[0]];
  if (!pro || !quote) throw new Error('createAcceptedRequest needs quoteCount >= 1');
  await acceptSampleQuote(controls, customer, quote);
  return { customer, pro, request, quote, target: { kind: 'request', id: request.id } };
}

export async function createPaidJob(
  controls: Controls,
  options?: QuotedRequestOptions,
): Promise<Omit<AcceptedRequest, 'target'> & { job: Job }> {
  const { customer, pro, quote, target } = await createAcceptedRequest(controls, options);
  await payForTarget(controls, customer, target);
  return {
    customer,
    pro,
    request: await controls.get(paths.request(target.id)),
    quote: await controls.get(paths.quote(quote.id)),
    job: await controls.get(paths.job(target.id)),
  };
}
