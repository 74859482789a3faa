import {
  CHECKOUT_RETURN_URL,
  paths,
  Refusal,
  startPaymentContract,
  type Language,
  type ParsedInput,
  type Payable,
  type Payment,
} from '@bulbit/domain';
import * as logger from 'firebase-functions/logger';

import { defineCallable } from '../core/callable';
import { runTransaction, type Transaction } from '../core/transaction';
import { callGateway } from './gateway';
import { reconcileLatestPayment } from './reconcilePayment';
import { findLatestPayment, getPayableState, getPaymentId } from './targets';

function getCheckoutTitle({ quote, materials }: Payable, language: Language): string {
  const [first, ...others] = [
    ...(quote ? [quote.proName] : []),
    ...materials.map((line) => line.name[language]),
  ];
  return others.length > 0 ? `${first} +${others.length}` : `${first}`;
}

async function openAttempt(
  transaction: Transaction,
  customerId: string,
  { target, amount_krw }: ParsedInput<typeof startPaymentContract>,
): Promise<{ payment: Payment; payable: Payable }> {
  const { now } = transaction;
  await transaction.prefetch([
    target.kind === 'request' ? paths.request(target.id) : paths.order(target.id),
    paths.payment(getPaymentId(target, 1)),
  ]);
  const state = await getPayableState(transaction, customerId, target);
  if (state.status === 'paid') throw new Refusal('payment_already_made');
  if (state.status === 'closed' || state.payable.dueAt <= now) throw new Refusal('payment_window_closed');
  const { payable } = state;
  if (payable.amountKrw !== amount_krw) throw new Refusal('payment_amount_changed');

  const latest = await findLatestPayment(transaction, customerId, target);
  if (latest?.status === 'pending') {
    if (latest.is_result_unknown) throw new Refusal('payment_being_checked');
    return { payment: latest, payable };
  }

  // Concurrent calls derive the same id, so they contend for one document.
  const attemptNumber = (latest?.attempt_number ?? 0) + 1;
  const id = getPaymentId(target, attemptNumber);
  const payment: Payment = {
    id,
    customer_id: customerId,
    request_id: target.kind === 'request' ? target.id : null,
    quote_id: payable.quote?.id ?? null,
    job_id: null,
    order_id: target.kind === 'order' ? target.id : null,
    attempt_number: attemptNumber,
    amount_krw: payable.amountKrw,
    captured_krw: 0,
    refunded_krw: 0,
    provider_ref: null,
    status: 'pending',
    is_result_unknown: false,
    failure_reason: null,
    created_at: now,
    due_at: payable.dueAt,
    next_check_at: now,
  };
  transaction.set(paths.payment(id), payment);
  return { payment, payable };
}

export const startPayment = defineCallable(startPaymentContract, async (input, context) => {
  const { paymentGateway, user } = context;
  if (!paymentGateway) throw new Refusal('payment_unavailable');

  // The customer may have finished the previous checkout without returning to the app.
  await reconcileLatestPayment(context, user.id, input.target);
  const { payment, payable } = await runTransaction(context, (transaction) =>
    openAttempt(transaction, user.id, input),
  );

  try {
    const { checkoutUrl } = await callGateway(() =>
      paymentGateway.createPayment(payment.amount_krw, payment.id, {
        title: getCheckoutTitle(payable, user.language),
        returnUrl: CHECKOUT_RETURN_URL,
      }),
    );
    return { payment_id: payment.id, checkout_url: checkoutUrl };
  } catch (error) {
    logger.warn(`createPayment failed for reference=${payment.id}`, error);
    throw new Refusal('payment_gateway_unreachable');
  }
});
