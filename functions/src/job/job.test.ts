import {
  approveJobContract,
  cancelJobContract,
  collections,
  DAY_MS,
  finishJobContract,
  getJobRefundKey,
  getThreadId,
  HOUR_MS,
  MINUTE_MS,
  paths,
  reportProblemContract,
  resolveDisputeContract,
  setVisitTimeContract,
  shipOrderContract,
  startJobContract,
} from '@bulbit/domain';
import { describe, expect, test } from 'vitest';

import { advanceJob, createJobInStatus } from '../../../dev/scenarios/job';
import { createMaterial } from '../../../dev/scenarios/material';
import { uploadSamplePhoto } from '../../../dev/scenarios/media';
import { setUpBackend } from '../../../tests/support/functions';
import { disputeProJobs } from './disputeProJobs';

const { controls, dependencies } = setUpBackend();

const REPORT = { category: 'defect', text: '등이 깜빡여요', photo_keys: [] };

async function createJobIn(status, options) {
  const parties = await createJobInStatus(controls, status, options);
  return { ...parties, input: { job_id: parties.job.id } };
}

async function createJobWithMaterials() {
  const material = await createMaterial(controls);
  const materials = [{ material_id: material.id, quantity: 2, price_krw: 25_000 }];
  return createJobIn('scheduled', { request: { materials } });
}

async function getStatuses({ id }) {
  const documents = await Promise.all([paths.job(id), paths.request(id), paths.payout(id)].map(controls.get));
  const [job, request, payout] = documents.map(({ status }) => status);
  return { job, request, payout };
}

async function listNotifiedIds(event) {
  const notifications = await controls.list({
    collection: collections.notifications,
    where: [['event', '==', event]],
  });
  return notifications.map(({ user_id }) => user_id).sort();
}

async function listChatEvents(job) {
  const messages = await controls.list({
    collection: collections.messages(getThreadId(job.id, job.pro_id)),
    orderBy: [['sequence', 'asc']],
  });
  return messages.flatMap(({ job_event }) => job_event?.kind ?? []);
}

const getRefundedKrw = async (job) => (await controls.get(paths.payment(job.payment_id))).refunded_krw;

describe('the ordinary job', () => {
  test('the request and the payout follow the job to its completion', async () => {
    const parties = await createJobIn('scheduled');
    const history = [await getStatuses(parties.job)];
    for (const status of ['in_progress', 'finished', 'completed']) {
      history.push(await getStatuses(await advanceJob(controls, parties, status)));
    }
    expect(history).toEqual([
      { job: 'scheduled', request: 'paid', payout: 'held' },
      { job: 'in_progress', request: 'in_progress', payout: 'held' },
      { job: 'finished', request: 'finished', payout: 'held' },
      { job: 'completed', request: 'completed', payout: 'eligible' },
    ]);
  });

  test('repeated calls post each chat event once', async () => {
    const parties = await createJobIn('scheduled');
    const visit = { ...parties.input, visit_at: (await controls.getTime()) + DAY_MS };
    await controls.call(parties.pro, setVisitTimeContract, visit);
    await controls.call(parties.pro, setVisitTimeContract, visit);
    await advanceJob(controls, parties, 'completed');
    await advanceJob(controls, parties, 'completed');
    expect(await listChatEvents(parties.job)).toEqual([
      'created',
      'visit_set',
      'started',
      'finished',
      'completed',
    ]);
  });

  test('each step notifies the party that did not take it', async () => {
    const parties = await createJobIn('scheduled');
    await advanceJob(controls, parties, 'scheduled');
    await advanceJob(controls, parties, 'completed');
    const { customer, pro } = parties;
    const events = ['job_created', 'job_visit_set', 'job_started', 'job_finished', 'job_completed'];
    expect(await Promise.all(events.map(listNotifiedIds))).toEqual([
      [customer.id, pro.id].sort(),
      [customer.id],
      [customer.id],
      [customer.id],
      [pro.id],
    ]);
  });

  test('chat closes 14 days after the approval', async () => {
    const { job } = await createJobIn('completed');
    expect(job.chat_closes_at).toBe(job.approved_at + 14 * DAY_MS);
  });

  test('a visit time in the past is refused', async () => {
    const { pro, input } = await createJobIn('scheduled');
    const visit = { ...input, visit_at: (await controls.getTime()) - MINUTE_MS };
    await expect(controls.call(pro, setVisitTimeContract, visit)).rejects.toMatchObject({
      reason: 'invalid_visit_time',
    });
  });

  test("after-photos must be the professional's own", async () => {
    const { customer, pro, input } = await createJobIn('in_progress');
    const photo_keys = [await uploadSamplePhoto(controls, customer, 'dispute')];
    await expect(controls.call(pro, finishJobContract, { ...input, photo_keys })).rejects.toThrow('Refused');
    expect((await controls.get(paths.job(input.job_id))).status).toBe('in_progress');
  });

  test('other users and other roles are refused', async () => {
    const { customer, pro, input } = await createJobIn('scheduled');
    const [otherCustomer, otherPro] = await Promise.all(
      ['customer', 'pro'].map((role) => controls.createUser(role)),
    );
    const results = await Promise.allSettled([
      controls.call(otherPro, startJobContract, input),
      controls.call(otherPro, cancelJobContract, { ...input, reason: '이유' }),
      controls.call(otherCustomer, reportProblemContract, { ...input, ...REPORT }),
      controls.call(otherCustomer, approveJobContract, input),
      controls.call(customer, startJobContract, input),
      controls.call(pro, approveJobContract, input),
      controls.call(customer, resolveDisputeContract, { ...input, outcome: 'refunded', reason: '이유' }),
    ]);
    expect(results.map((result) => result.reason?.reason)).toEqual(Array(7).fill('forbidden'));
  });
});

describe('auto-approval', () => {
  test('a job stays finished until 72 hours have passed, and then completes', async () => {
    const { job } = await createJobIn('finished');
    await controls.setTime(job.finished_at + 72 * HOUR_MS - MINUTE_MS);
    await controls.runSweeps();
    expect((await getStatuses(job)).job).toBe('finished');
    await controls.advanceClock(MINUTE_MS);
    await controls.runSweeps();
    expect(await getStatuses(job)).toEqual({ job: 'completed', request: 'completed', payout: 'eligible' });
  });

  test('the customer is reminded once, 24 hours before', async () => {
    const { customer, job } = await createJobIn('finished');
    await controls.write({ [paths.user(customer.id)]: { push_token: 'token' } });
    const pushCounts = [];
    for (const hourCount of [47, 48, 49]) {
      await controls.setTime(job.finished_at + hourCount * HOUR_MS);
      await controls.runSweeps();
      pushCounts.push((await controls.listPushes()).length);
    }
    expect(pushCounts).toEqual([0, 1, 1]);
    expect(await listNotifiedIds('job_approval_reminder')).toEqual([customer.id]);
  });

  test('a report stops the reminder and the approval', async () => {
    const { job } = await createJobIn('disputed');
    await controls.advanceClock(73 * HOUR_MS);
    await controls.runSweeps();
    expect(await getStatuses(job)).toEqual({ job: 'disputed', request: 'finished', payout: 'held' });
    expect(await listNotifiedIds('job_approval_reminder')).toEqual([]);
  });

  test('a report after the deadline is refused before the sweep has run', async () => {
    const { customer, input } = await createJobIn('finished');
    await controls.advanceClock(72 * HOUR_MS);
    await expect(
      controls.call(customer, reportProblemContract, { ...input, ...REPORT }),
    ).rejects.toMatchObject({
      reason: 'report_window_closed',
    });
  });
});

describe('cancellation', () => {
  test('it refunds the quote and the unshipped materials once', async () => {
    const parties = await createJobWithMaterials();
    await advanceJob(controls, parties, 'refunded');
    const job = await advanceJob(controls, parties, 'refunded');
    expect(await getStatuses(job)).toEqual({ job: 'refunded', request: 'cancelled', payout: 'cancelled' });
    expect([job.refund_krw, await getRefundedKrw(job)]).toEqual([187_000, 187_000]);
    expect((await controls.get(paths.order(job.order_id))).status).toBe('cancelled');
  });

  test('it leaves shipped materials paid', async () => {
    const { pro, job, input } = await createJobWithMaterials();
    const shipment = { order_id: job.order_id, carrier: 'cj', tracking_number: '123456789012' };
    await controls.call(await controls.createUser('operator'), shipOrderContract, shipment);
    await controls.call(pro, cancelJobContract, { ...input, reason: '일정이 맞지 않아요' });
    expect(await getRefundedKrw(job)).toBe(137_000);
  });
});

describe('disputes', () => {
  test.each([
    ['completed', { job: 'completed', request: 'completed', payout: 'eligible' }, 0],
    ['refunded', { job: 'refunded', request: 'cancelled', payout: 'cancelled' }, 137_000],
  ])('a resolution as %s settles the money', async (outcome, expectedStatuses, expectedRefundKrw) => {
    const { job, input } = await createJobIn('disputed');
    await controls.call(await controls.createUser('operator'), resolveDisputeContract, {
      ...input,
      outcome,
      reason: '사진 확인',
    });
    expect(await getStatuses(job)).toEqual(expectedStatuses);
    expect(await getRefundedKrw(job)).toBe(expectedRefundKrw);
  });

  test('a repeated resolution is logged once and reaches both parties', async () => {
    const { customer, pro, input } = await createJobIn('disputed');
    const operator = await controls.createUser('operator');
    const resolution = { ...input, outcome: 'refunded', reason: '사진 확인' };
    await controls.call(operator, resolveDisputeContract, resolution);
    await controls.call(operator, resolveDisputeContract, resolution);
    const log = await controls.list({
      collection: collections.operatorActions,
      where: [['actor_id', '==', operator.id]],
    });
    expect(log).toMatchObject([{ kind: 'refund_dispute', target_id: input.job_id, reason: '사진 확인' }]);
    expect(await listNotifiedIds('dispute_resolved')).toEqual([customer.id, pro.id].sort());
  });

  test("a suspension disputes the professional's active job", async () => {
    const { pro, job } = await createJobIn('in_progress');
    await disputeProJobs(dependencies, pro.id);
    expect(await controls.get(paths.job(job.id))).toMatchObject({
      status: 'disputed',
      dispute: { category: 'pro_suspended' },
    });
  });
});

describe('races', { timeout: 30_000 }, () => {
  test('of an approval and a report, exactly one takes effect', async () => {
    const { customer, job, input } = await createJobIn('finished');
    const [approval, report] = await Promise.allSettled([
      controls.call(customer, approveJobContract, input),
      controls.call(customer, reportProblemContract, { ...input, ...REPORT }),
    ]);
    expect(approval.status).not.toBe(report.status);
    expect(await getStatuses(job)).toMatchObject(
      approval.status === 'fulfilled'
        ? { job: 'completed', payout: 'eligible' }
        : { job: 'disputed', payout: 'held' },
    );
  });

  test('of a start and a cancellation, only a successful cancellation refunds', async () => {
    const { customer, pro, job, input } = await createJobIn('scheduled');
    const [start, cancellation] = await Promise.allSettled([
      controls.call(pro, startJobContract, input),
      controls.call(customer, cancelJobContract, { ...input, reason: '일정 변경' }),
    ]);
    expect(start.status).not.toBe(cancellation.status);
    const refund = await controls.find(paths.refund(getJobRefundKey(job.id)));
    expect(refund !== null).toBe(cancellation.status === 'fulfilled');
  });
});
