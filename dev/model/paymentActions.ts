import {
  approveJobContract,
  cancelJobContract,
  cancelOrderContract,
  cancelRequestContract,
  DAY_MS,
  finishJobContract,
  HOUR_MS,
  MINUTE_MS,
  reconcilePaymentContract,
  reportProblemContract,
  resolveDisputeContract,
  restoreProContract,
  retryRefundContract,
  shipOrderContract,
  startJobContract,
  suspendProContract,
  undoAcceptanceContract,
  withdrawQuoteContract,
  type Job,
  type Material,
  type MaterialOrder,
  type PaymentTarget,
  type Quote,
  type User,
  type WorkRequest,
} from '@bulbit/domain';

import { CHECKOUT_OUTCOMES } from '../fakes/gateway/charges';
import type { Controls } from '../functions/controls';
import { placeSampleOrder } from '../scenarios/order';
import { acceptSampleQuote, beginCheckout, payForTarget, startSamplePayment } from '../scenarios/payment';
import { createSampleLines, sendSampleQuote } from '../scenarios/quote';
import { submitSampleRequest } from '../scenarios/request';
import type { Snapshot } from './paymentInvariants';

export interface ModelContext {
  controls: Controls;
  customer: User;
  operator: User;
  pros: User[];
  material: Material;
  /** Returns a seeded choice from a list that is not empty. */
  pickItem<T>(items: readonly T[]): T;
}

export interface ModelAction {
  name: string;
  /** The relative chance of being chosen. An action that the status forbids has a small one. */
  weight: number;
  run(): Promise<unknown>;
}

const FORBIDDEN_WEIGHT = 0.1;
const CLOCK_JUMPS_MS = [
  MINUTE_MS,
  MINUTE_MS,
  29 * MINUTE_MS,
  36 * MINUTE_MS,
  25 * HOUR_MS,
  3 * DAY_MS,
  7 * DAY_MS,
];
const GATEWAY_FAULTS = ['none', 'none', 'none', 'unreachable', 'refund_failure'] as const;
const REASON = '사정이 생겼어요.';

function defineAction(
  name: string,
  isAllowed: boolean,
  weight: number,
  run: ModelAction['run'],
): ModelAction {
  return { name, weight: isAllowed ? weight : FORBIDDEN_WEIGHT, run };
}

function listPayingActions(
  { controls, customer, pickItem }: ModelContext,
  target: PaymentTarget,
): ModelAction[] {
  return [
    defineAction('pay', true, 5, () => payForTarget(controls, customer, target)),
    defineAction('payWithOutcome', true, 8, () =>
      payForTarget(controls, customer, target, pickItem(CHECKOUT_OUTCOMES)),
    ),
    defineAction('payWithoutReturning', true, 3, () =>
      beginCheckout(controls, customer, target, pickItem(CHECKOUT_OUTCOMES)),
    ),
    defineAction('openCheckout', true, 1, () => startSamplePayment(controls, customer, target)),
    defineAction('reconcile', true, 2, () => controls.call(customer, reconcilePaymentContract, { target })),
  ];
}

function listRequestActions(context: ModelContext, request: WorkRequest, quotes: Quote[]): ModelAction[] {
  const { controls, customer } = context;
  const isQuoted = request.status === 'quoted';
  const isAccepted = request.status === 'accepted';
  return [
    ...(isAccepted ? listPayingActions(context, { kind: 'request', id: request.id }) : []),
    defineAction('cancelRequest', isQuoted, 0.5, () =>
      controls.call(customer, cancelRequestContract, { request_id: request.id }),
    ),
    ...quotes.flatMap((quote) => {
      const input = { quote_id: quote.id };
      const isChoosable = isQuoted && quote.status === 'sent';
      return [
        defineAction('accept', isChoosable, 8, () => acceptSampleQuote(controls, customer, quote)),
        defineAction('withdraw', isChoosable, 0.3, () =>
          controls.call({ id: quote.pro_id }, withdrawQuoteContract, input),
        ),
        defineAction('undo', isAccepted && quote.status === 'accepted', 3, () =>
          controls.call(customer, undoAcceptanceContract, input),
        ),
      ];
    }),
  ];
}

function listJobActions({ controls, customer, operator, pickItem }: ModelContext, job: Job): ModelAction[] {
  const { status } = job;
  const pro = { id: job.pro_id };
  const input = { job_id: job.id };
  const report = { ...input, category: 'defect' as const, text: REASON, photo_keys: [] };
  return [
    defineAction('startJob', status === 'scheduled', 5, () => controls.call(pro, startJobContract, input)),
    defineAction('cancelJob', status === 'scheduled', 3, () =>
      controls.call(pickItem([customer, pro]), cancelJobContract, { ...input, reason: REASON }),
    ),
    defineAction('finishJob', status === 'in_progress', 6, () =>
      controls.call(pro, finishJobContract, { ...input, photo_keys: [] }),
    ),
    defineAction('approveJob', status === 'finished', 4, () =>
      controls.call(customer, approveJobContract, input),
    ),
    defineAction('reportProblem', status === 'in_progress' || status === 'finished', 2, () =>
      controls.call(customer, reportProblemContract, report),
    ),
    defineAction('resolveDispute', status === 'disputed', 6, () =>
      controls.call(operator, resolveDisputeContract, {
        ...input,
        outcome: pickItem(['completed', 'refunded'] as const),
        reason: REASON,
      }),
    ),
  ];
}

function listOrderActions(context: ModelContext, order: MaterialOrder): ModelAction[] {
  const { controls, customer, operator } = context;
  const isUnpaid = order.status === 'pending_payment';
  const isPaid = order.status === 'paid';
  const shipment = { order_id: order.id, carrier: 'cj' as const, tracking_number: '123456789012' };
  return [
    ...(isUnpaid ? listPayingActions(context, { kind: 'order', id: order.id }) : []),
    defineAction('cancelOrder', isUnpaid || isPaid, 2, () =>
      controls.call(customer, cancelOrderContract, { order_id: order.id }),
    ),
    defineAction('shipOrder', isPaid, 1, () => controls.call(operator, shipOrderContract, shipment)),
  ];
}

async function submitQuotedRequest({
  controls,
  customer,
  pros,
  material,
  pickItem,
}: ModelContext): Promise<void> {
  const quantity = pickItem([0, 1, 2]);
  const materials =
    quantity > 0 ? [{ material_id: material.id, quantity, price_krw: material.price_krw }] : [];
  const request = await submitSampleRequest(controls, customer, { materials });
  for (const [index, pro] of pros.entries()) {
    await sendSampleQuote(controls, pro, request, { lines: createSampleLines(request, index * 1000) });
  }
}

/** Ids are random, so the order of creation is what keeps a seed's choices the same from run to run. */
function sortByCreation<T extends { created_at: number }>(documents: T[]): T[] {
  return documents.toSorted((first, second) => first.created_at - second.created_at);
}

export function listActions(context: ModelContext, snapshot: Snapshot): ModelAction[] {
  const { controls, customer, operator, pros, material, pickItem } = context;
  const quotes = sortByCreation(snapshot.quotes);
  const hasOpenRequest = snapshot.requests.some(({ status }) => status === 'quoted' || status === 'accepted');
  return [
    defineAction('submitRequest', true, hasOpenRequest ? 1 : 12, () => submitQuotedRequest(context)),
    defineAction('placeOrder', true, 1.5, () => placeSampleOrder(controls, customer, [material])),
    defineAction('jumpClock', true, 3, () => controls.advanceClock(pickItem(CLOCK_JUMPS_MS))),
    defineAction('runSweeps', true, 3, () => controls.runSweeps()),
    defineAction('setGatewayFault', true, 2.5, () => controls.setGatewayFault(pickItem(GATEWAY_FAULTS))),
    defineAction('suspendAndRestorePro', true, 0.5, async () => {
      const input = { pro_id: pickItem(pros).id, reason: REASON };
      await controls.call(operator, suspendProContract, input);
      await controls.call(operator, restoreProContract, input);
    }),
    ...sortByCreation(snapshot.requests).flatMap((request) =>
      listRequestActions(
        context,
        request,
        quotes.filter((quote) => quote.request_id === request.id),
      ),
    ),
    ...sortByCreation(snapshot.jobs).flatMap((job) => listJobActions(context, job)),
    ...sortByCreation(snapshot.orders).flatMap((order) => listOrderActions(context, order)),
    ...sortByCreation(snapshot.refunds).map(({ id, status }) =>
      defineAction('retryRefund', status === 'failed', 2, () =>
        controls.call(operator, retryRefundContract, { refund_id: id }),
      ),
    ),
  ];
}
