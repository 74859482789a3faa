import { randomUUID } from 'node:crypto';

import {
  cancelDeletionContract,
  collections,
  finishJobContract,
  getThreadId,
  paths,
  registerPushTokenContract,
  reportContentContract,
  reportProblemContract,
  resolveDisputeContract,
  resolveReportContract,
  saveBankAccountContract,
  sendMessageContract,
  setUserBlockContract,
  signUpContract,
  startJobContract,
  submitReviewContract,
} from '@bulbit/domain';
import { expect, test } from 'vitest';

import { eraseSampleAccount } from '../../../dev/scenarios/account';
import { SAMPLE_CONSENTS } from '../../../dev/scenarios/auth';
import { sendSampleMessage } from '../../../dev/scenarios/chat';
import { SAMPLE_ADDRESS } from '../../../dev/scenarios/location';
import { createMaterial } from '../../../dev/scenarios/material';
import { uploadSamplePhoto } from '../../../dev/scenarios/media';
import { placeSampleOrder } from '../../../dev/scenarios/order';
import { acceptSampleQuote, payForTarget } from '../../../dev/scenarios/payment';
import { createVerifiedPro, SAMPLE_AREA } from '../../../dev/scenarios/pro';
import { sendSampleQuote } from '../../../dev/scenarios/quote';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { dumpDatabase } from '../../../tests/support/dumpDatabase';
import { setUpBackend } from '../../../tests/support/functions';

const { controls, dependencies } = setUpBackend();

/** Every text that a user types contains their marker, so that a copy shows wherever it lands. */
const MARKERS = { customer: 'customer-marker', pro: 'pro-marker' };

/** Searches the path and content of every document, photo chunks included, and the Auth users. */
async function findOccurrences(texts) {
  const stored = { ...(await dumpDatabase(dependencies)), auth: (await dependencies.auth.listUsers()).users };
  const entries = Object.entries(stored).map(([path, data]) => ({
    path,
    content: `${path} ${JSON.stringify(data)}`,
  }));
  return texts.flatMap((text) =>
    entries.filter(({ content }) => content.includes(text)).map(({ path }) => ({ text, path })),
  );
}

/** Takes two users through every feature that stores something about them. */
async function createHistory() {
  const customer = await controls.createUser('customer', {
    display_name: '김서연',
    email: 'kim@example.com',
  });
  const pro = await controls.createUser('pro', { display_name: '박정호', email: 'park@example.com' });
  const operator = await controls.createUser('operator');
  const photoKeys = { customer: [], pro: [] };
  const uploadPhoto = async (user, kind) => {
    photoKeys[user.role].push(await uploadSamplePhoto(controls, user, kind));
    return photoKeys[user.role].at(-1);
  };
  const reason = '김서연 고객님, 박정호 기사님과 통화했어요';

  await createVerifiedPro(controls, {
    user: pro,
    operator,
    introduction: MARKERS.pro,
    license_doc_key: await uploadPhoto(pro, 'license'),
  });
  await controls.call(pro, saveBankAccountContract, {
    bank_code: '004',
    account_no: '11022233344455',
    holder_name: '박정호',
  });
  await controls.write({
    [paths.address(customer.id, 'home')]: { ...SAMPLE_ADDRESS, id: 'home', used_at: 0 },
  });

  const material = await createMaterial(controls);
  const request = await submitSampleRequest(controls, customer, {
    tasks: [
      { category: 'other', quantity: 1, detail_codes: [], detail: MARKERS.customer },
      { category: 'lighting', quantity: 1, detail_codes: [] },
    ],
    note: `${MARKERS.customer} ${customer.phone}`,
    photo_keys: [await uploadPhoto(customer, 'request')],
    materials: [{ material_id: material.id, quantity: 1, price_krw: material.price_krw }],
  });
  const quote = await sendSampleQuote(controls, pro, request, { note: `김서연 고객님, ${MARKERS.pro}` });
  await acceptSampleQuote(controls, customer, quote);
  await payForTarget(controls, customer, { kind: 'request', id: request.id });
  await placeSampleOrder(controls, customer, [material]);

  const job = { job_id: request.id };
  await controls.call(pro, startJobContract, job);
  await controls.call(pro, finishJobContract, { ...job, photo_keys: [await uploadPhoto(pro, 'job')] });
  await controls.call(customer, reportProblemContract, {
    ...job,
    category: 'defect',
    text: `${MARKERS.customer} 박정호 기사님 ${pro.phone}`,
    photo_keys: [await uploadPhoto(customer, 'dispute')],
  });
  await controls.call(operator, resolveDisputeContract, { ...job, outcome: 'completed', reason });
  await controls.call(customer, submitReviewContract, {
    ...job,
    submission_id: randomUUID(),
    stars: 4,
    text: `밝은전기 깔끔해요. ${SAMPLE_ADDRESS.street} 김서연`,
  });

  const thread_id = getThreadId(request.id, pro.id);
  const { street, unit } = SAMPLE_ADDRESS;
  await sendSampleMessage(controls, pro, thread_id, `김서연 님, ${street} ${unit}, ${customer.phone} 맞죠?`);
  await sendSampleMessage(controls, customer, thread_id, `박정호 님, ${pro.phone}, 11022233344455 맞죠?`);
  for (const [sender, reporter] of [
    [customer, pro],
    [pro, customer],
  ]) {
    await controls.call(sender, registerPushTokenContract, { token: `token-${MARKERS[sender.role]}` });
    const message = {
      thread_id,
      message_id: randomUUID(),
      body: MARKERS[sender.role],
      image_key: await uploadPhoto(sender, 'chat'),
    };
    const { id } = await controls.call(sender, sendMessageContract, message);
    const report = {
      report_id: randomUUID(),
      category: 'spam',
      note: MARKERS[reporter.role],
      should_block: false,
    };
    await controls.call(reporter, reportContentContract, {
      ...report,
      target: { kind: 'message', thread_id, message_id: id },
    });
  }
  const [report] = await controls.list({ collection: collections.reports });
  await controls.call(operator, resolveReportContract, { report_id: report.id, decision: 'dismiss', reason });
  await controls.call(customer, setUserBlockContract, { user_id: pro.id, is_blocked: true });
  await controls.call(pro, setUserBlockContract, { user_id: customer.id, is_blocked: true });

  const getContacts = (user) => [
    user.display_name,
    user.phone.slice(-8),
    user.email,
    MARKERS[user.role],
    ...photoKeys[user.role],
  ];
  const personalTexts = {
    customer: [
      ...getContacts(customer),
      SAMPLE_ADDRESS.street,
      SAMPLE_ADDRESS.unit,
      String(SAMPLE_ADDRESS.lat),
    ],
    pro: [...getContacts(pro), '밝은전기', '서울-04821', '11022233344455', String(SAMPLE_AREA.lat)],
  };
  return { customer, pro, personalTexts, threadId: thread_id, jobId: request.id };
}

test.each(['customer', 'pro'])(
  'after the sweep no document, photo or Auth user holds personal data of the %s',
  async (role) => {
    const history = await createHistory();
    const texts = history.personalTexts[role];
    expect(new Set((await findOccurrences(texts)).map(({ text }) => text))).toEqual(new Set(texts));

    await eraseSampleAccount(controls, history[role]);
    expect(await findOccurrences(texts)).toEqual([]);
  },
);

test('the payment, the review and the messages of the other party remain', async () => {
  const { customer, pro, threadId, jobId } = await createHistory();
  await eraseSampleAccount(controls, customer);

  expect(await controls.list({ collection: collections.payments })).toMatchObject([
    { job_id: jobId, status: 'captured' },
  ]);
  expect(await controls.get(paths.review(jobId))).toMatchObject({ author_name: null, stars: 4 });
  const messages = await controls.list({
    collection: collections.messages(threadId),
    where: [['sender_id', '==', pro.id]],
    orderBy: [['sequence', 'asc']],
  });
  expect(messages).toMatchObject([
    { body: expect.stringMatching(/^\*\*\* 님, [* ,]+ 맞죠\?$/) },
    { body: MARKERS.pro },
  ]);
});

test('the old token is refused, and cannot sign up again', async () => {
  const customer = await controls.createUser('customer');
  await eraseSampleAccount(controls, customer);
  const refusal = { reason: 'unauthenticated' };
  await expect(controls.call(customer, cancelDeletionContract, {})).rejects.toMatchObject(refusal);
  await expect(
    controls.call(customer, signUpContract, {
      ...SAMPLE_CONSENTS,
      role: 'pro',
      display_name: '김서연',
      language: 'ko',
    }),
  ).rejects.toMatchObject(refusal);
});
