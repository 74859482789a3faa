import assert from 'node:assert/strict';

import {
  collections,
  getMaterialsQuantity,
  isRequestListed,
  type Job,
  type Material,
  type MaterialOrder,
  type Payment,
  type Payout,
  type Quote,
  type Refund,
  type WorkRequest,
} from '@bulbit/domain';
import { sumBy } from 'es-toolkit';

import type { ChargeBalance } from '../fakes/gateway';
import type { Controls } from '../functions/controls';

/** Our documents, and the gateway's own record of the money. */
export interface Snapshot {
  requests: WorkRequest[];
  quotes: Quote[];
  jobs: Job[];
  orders: MaterialOrder[];
  payments: Payment[];
  refunds: Refund[];
  payouts: Payout[];
  materials: Material[];
  charges: ChargeBalance[];
}

export async function readSnapshot(controls: Controls): Promise<Snapshot> {
  const [requests, quotes, jobs, orders, payments, refunds, payouts, materials, charges] = await Promise.all([
    controls.list({ collection: collections.requests }),
    controls.list({ collection: collections.quotes }),
    controls.list({ collection: collections.jobs }),
    controls.list({ collection: collections.orders }),
    controls.list({ collection: collections.payments }),
    controls.list({ collection: collections.refunds }),
    controls.list({ collection: collections.payouts }),
    controls.list({ collection: collections.materials }),
    controls.listCharges(),
  ]);
  return { requests, quotes, jobs, orders, payments, refunds, payouts, materials, charges };
}

function assertRequestConsistent(request: WorkRequest, { quotes, jobs, payments }: Snapshot): void {
  const label = `request id=${request.id}`;
  const isOwn = ({ request_id }: { request_id: string | null }): boolean => request_id === request.id;
  const countQuotes = (status: Quote['status']): number =>
    quotes.filter((quote) => isOwn(quote) && quote.status === status).length;

  assert(jobs.filter(isOwn).length <= 1, `${label} has several jobs`);
  assert(
    payments.filter((payment) => isOwn(payment) && payment.status === 'pending').length <= 1,
    `${label} has several pending payments`,
  );
  assert.equal(
    countQuotes('accepted'),
    request.acceptance ? 1 : 0,
    `${label} disagrees with its accepted quotes`,
  );
  assert.equal(
    request.quote_count,
    countQuotes('sent') + countQuotes('accepted'),
    `${label} has a stale quote_count`,
  );
  assert.equal(request.is_listed, isRequestListed(request), `${label} has a stale is_listed`);
}

/** Checks what holds after every step. All requests and orders use one material of `initialStock` units. */
export function assertStepInvariants(snapshot: Snapshot, initialStock: number): void {
  const { requests, jobs, orders, payouts, materials, charges } = snapshot;
  for (const request of requests) assertRequestConsistent(request, snapshot);

  for (const job of jobs) {
    const charge = charges.find(({ reference }) => reference === job.payment_id);
    assert.equal(
      charge?.capturedKrw,
      job.quote_krw + job.materials_krw,
      `job id=${job.id} has no matching capture`,
    );
  }
  for (const payout of payouts.filter(({ status }) => status === 'eligible' || status === 'paid')) {
    const job = jobs.find(({ id }) => id === payout.id);
    assert.equal(job?.status, 'completed', `payout id=${payout.id} has no completed job`);
  }

  const stock = sumBy(materials, (material) => material.stock);
  const reservedCount = getMaterialsQuantity([
    ...requests.flatMap(({ status, acceptance }) =>
      status === 'accepted' && acceptance ? acceptance.materials : [],
    ),
    ...orders.flatMap(({ status, items }) => (status === 'cancelled' ? [] : items)),
  ]);
  assert(stock >= 0, `stock=${stock} is negative`);
  assert.equal(
    stock + reservedCount,
    initialStock,
    `stock=${stock} and reservedCount=${reservedCount} do not add up`,
  );
}

/** Checks, after reconciliation, that every captured won belongs to exactly one job, order or refund. */
export function assertMoneyAccounted({ jobs, orders, payments, refunds, charges }: Snapshot): void {
  for (const { reference, capturedKrw, refundedKrw } of charges) {
    const label = `payment id=${reference}`;
    const isOwn = ({ payment_id }: { payment_id: string | null }): boolean => payment_id === reference;
    const jobKrw = sumBy(jobs.filter(isOwn), (job) => (job.status === 'refunded' ? 0 : job.quote_krw));
    const orderKrw = sumBy(orders.filter(isOwn), (order) =>
      order.status === 'cancelled' ? 0 : order.total_krw,
    );
    const refundKrw = sumBy(refunds.filter(isOwn), (refund) => refund.amount_krw);
    const payment = payments.find(({ id }) => id === reference);

    assert.equal(
      jobKrw + orderKrw + refundKrw,
      capturedKrw,
      `${label} has jobKrw=${jobKrw} orderKrw=${orderKrw} refundKrw=${refundKrw} for capturedKrw=${capturedKrw}`,
    );
    assert.equal(refundKrw, refundedKrw, `${label} has refunds that the gateway did not make`);
    assert.equal(payment?.captured_krw, capturedKrw, `${label} disagrees with the gateway's capture`);
    assert.equal(payment.refunded_krw, refundedKrw, `${label} disagrees with the gateway's refunds`);
    assert.notEqual(payment.status, 'pending', `${label} is still pending`);
  }
}
