import { randomUUID } from 'node:crypto';

import {
  collections,
  getThreadId,
  MAX_REPORTS_PER_DAY,
  paths,
  reportContentContract,
  resolveReportContract,
  restoreCustomerContract,
  setUserBlockContract,
  submitReviewContract,
} from '@bulbit/domain';
import { describe, expect, test } from 'vitest';

import { createSampleThread, sendSampleMessage } from '../../../dev/scenarios/chat';
import { advanceJob } from '../../../dev/scenarios/job';
import { createPaidJob } from '../../../dev/scenarios/payment';
import { sendSampleQuote } from '../../../dev/scenarios/quote';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { setUpBackend } from '../../../tests/support/functions';
import { eraseUserModeration } from './eraseUserModeration';

const { controls, dependencies } = setUpBackend();

const REASON = '운영 정책 위반';

const expectRefusal = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });
const sendMessage = (user, threadId) => sendSampleMessage(controls, user, threadId, '현금으로 주세요');
const setBlock = (user, other, isBlocked) =>
  controls.call(user, setUserBlockContract, { user_id: other.id, is_blocked: isBlocked });
const getProfileTarget = (user) => ({ kind: 'profile', user_id: user.id });

async function reportContent(user, target, changes) {
  const input = {
    report_id: randomUUID(),
    target,
    category: 'abuse',
    note: '',
    should_block: false,
    ...changes,
  };
  await controls.call(user, reportContentContract, input);
  return input.report_id;
}

async function resolveReport(reportId, decision) {
  const operator = await controls.createUser('operator');
  await controls.call(operator, resolveReportContract, { report_id: reportId, decision, reason: REASON });
}

async function listLoggedKinds() {
  const actions = await controls.list({
    collection: collections.operatorActions,
    where: [['reason', '==', REASON]],
  });
  return actions.map(({ kind }) => kind).sort();
}

async function createReportedMessage(changes) {
  const thread = await createSampleThread(controls);
  const message = await sendMessage(thread.pro, thread.threadId);
  const target = { kind: 'message', thread_id: thread.threadId, message_id: message.id };
  return { ...thread, target, reportId: await reportContent(thread.customer, target, changes) };
}

describe('reportContent', () => {
  test('a repeat keeps one report, with a snapshot of the message', async () => {
    const { customer, pro, target, reportId } = await createReportedMessage();
    await reportContent(customer, target, { report_id: reportId });
    expect(await controls.list({ collection: collections.reports })).toMatchObject([
      { reported_user_id: pro.id, status: 'open', snapshot: { text: '현금으로 주세요' } },
    ]);
  });

  test('neither its author nor a user outside the thread can report a message', async () => {
    const { pro, target } = await createReportedMessage();
    await expectRefusal(reportContent(pro, target), 'report_own_content');
    await expectRefusal(reportContent(await controls.createUser('customer'), target), 'forbidden');
  });

  test('a report can also block the author', async () => {
    const { pro, threadId } = await createReportedMessage({ should_block: true });
    await expectRefusal(sendMessage(pro, threadId), 'chat_blocked');
  });

  test('a user has a daily limit of reports', async () => {
    const [reporter, other] = [await controls.createUser('pro'), await controls.createUser('customer')];
    for (let count = 0; count < MAX_REPORTS_PER_DAY; count += 1)
      await reportContent(reporter, getProfileTarget(other));
    await expectRefusal(reportContent(reporter, getProfileTarget(other)), 'report_limit_reached');
  });
});

describe('setUserBlock', () => {
  test('a block closes the chat for both, and only its owner can lift it', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await setBlock(customer, pro, true);
    await setBlock(pro, customer, false);
    for (const user of [customer, pro]) await expectRefusal(sendMessage(user, threadId), 'chat_blocked');

    await setBlock(customer, pro, false);
    expect(await sendMessage(pro, threadId)).toMatchObject({ sequence: 1 });
  });

  test('a later thread of the same two users starts blocked', async () => {
    const { customer, pro } = await createSampleThread(controls);
    await setBlock(pro, customer, true);
    const request = await submitSampleRequest(controls, customer);
    await sendSampleQuote(controls, pro, request);
    await expectRefusal(sendMessage(customer, getThreadId(request.id, pro.id)), 'chat_blocked');
  });

  test("a block does not reveal a customer's name before payment", async () => {
    const { customer, pro } = await createSampleThread(controls);
    await setBlock(pro, customer, true);
    expect(await controls.get(paths.block(pro.id, customer.id))).toMatchObject({ name: '김**' });
  });

  test("a block leaves an active job's actions usable", async () => {
    const parties = await createPaidJob(controls);
    await setBlock(parties.customer, parties.pro, true);
    expect(await advanceJob(controls, parties, 'completed')).toMatchObject({ status: 'completed' });
  });
});

describe('resolveReport', () => {
  test('hiding a message removes its text from the thread and is logged once', async () => {
    const { threadId, target, reportId } = await createReportedMessage();
    await resolveReport(reportId, 'hide');
    await resolveReport(reportId, 'hide');

    const hidden = { body: '', is_hidden: true };
    expect(await controls.get(paths.message(threadId, target.message_id))).toMatchObject(hidden);
    expect(await controls.get(paths.thread(threadId))).toMatchObject({ last_message: hidden });
    expect(await listLoggedKinds()).toEqual(['hide_content']);
  });

  test('hiding a review recomputes the rating', async () => {
    const parties = await createPaidJob(controls);
    const { customer, pro, job } = parties;
    await advanceJob(controls, parties, 'completed');
    await controls.call(customer, submitReviewContract, {
      submission_id: randomUUID(),
      job_id: job.id,
      stars: 1,
      text: '광고',
    });
    await resolveReport(await reportContent(pro, { kind: 'review', review_id: job.id }), 'hide');
    expect(await controls.get(paths.pro(pro.id))).toMatchObject({ rating_count: 0 });
  });

  test('suspending a professional hides the message and closes their unpaid chats', async () => {
    const { pro, threadId, reportId } = await createReportedMessage();
    await resolveReport(reportId, 'suspend');
    await expectRefusal(sendMessage(pro, threadId), 'chat_pro_suspended');
    expect(await listLoggedKinds()).toEqual(['hide_content', 'suspend_pro']);
  });

  test('a repeat finishes a suspension that was interrupted', async () => {
    const { pro, quote, reportId } = await createReportedMessage();
    await controls.write({ [paths.pro(pro.id)]: { status: 'suspended' } });
    await resolveReport(reportId, 'suspend');
    expect((await controls.get(paths.quote(quote.id))).status).toBe('withdrawn');
  });

  test('a suspended customer is refused until an operator restores them', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await resolveReport(await reportContent(pro, getProfileTarget(customer)), 'suspend');
    await expectRefusal(sendMessage(customer, threadId), 'account_suspended');

    const operator = await controls.createUser('operator');
    await controls.call(operator, restoreCustomerContract, { user_id: customer.id, reason: REASON });
    expect(await submitSampleRequest(controls, customer)).toMatchObject({ status: 'open' });
    expect(await listLoggedKinds()).toEqual(['restore_user', 'suspend_user']);
  });

  test('suspending a customer cancels their open request', async () => {
    const { customer, pro, request } = await createSampleThread(controls);
    await resolveReport(await reportContent(pro, getProfileTarget(customer)), 'suspend');
    expect(await controls.get(paths.request(request.id))).toMatchObject({
      status: 'cancelled',
      is_listed: false,
    });
  });

  test('a dismissed report cannot lead to a suspension', async () => {
    const { pro, reportId } = await createReportedMessage();
    await resolveReport(reportId, 'dismiss');
    await expectRefusal(resolveReport(reportId, 'suspend'), 'invalid_status');
    expect(await controls.get(paths.pro(pro.id))).toMatchObject({ status: 'verified' });
    expect(await listLoggedKinds()).toEqual(['dismiss_report']);
  });

  test('only an operator can resolve a report or restore a customer', async () => {
    const user = await controls.createUser('customer');
    const decision = { report_id: 'report', decision: 'dismiss', reason: REASON };
    await expectRefusal(controls.call(user, resolveReportContract, decision), 'forbidden');
    await expectRefusal(
      controls.call(user, restoreCustomerContract, { user_id: user.id, reason: REASON }),
      'forbidden',
    );
  });
});

test('erasing a user deletes the reports about them and the blocks in both directions', async () => {
  const { customer, pro } = await createReportedMessage({ should_block: true });
  await setBlock(pro, customer, true);
  await eraseUserModeration(dependencies, pro.id);
  for (const collection of [
    collections.reports,
    collections.blocks(customer.id),
    collections.blocks(pro.id),
  ]) {
    expect(await controls.list({ collection })).toEqual([]);
  }
});
