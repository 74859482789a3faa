import {
  addDays,
  approveJobContract,
  DAY_MS,
  finishJobContract,
  getSeoulDate,
  paths,
  recordPayoutContract,
  resolveDisputeContract,
} from '@bulbit/domain';

import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { eraseSampleAccount } from '../../dev/scenarios/account';
import { advanceJob, createJobInStatus } from '../../dev/scenarios/job';
import { createMaterial } from '../../dev/scenarios/material';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { acceptSampleQuote, payForTarget } from '../../dev/scenarios/payment';
import { saveSampleAccount } from '../../dev/scenarios/payout';
import { createVerifiedPro } from '../../dev/scenarios/pro';
import { createSampleLines, sendSampleQuote } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { submitSampleReview } from '../../dev/scenarios/review';
import { controls, openRoute, openApp, test } from '../support/browser';
import { captureWithText, clickLast } from '../support/pageActions';
import { captureScreen, captureStates } from '../support/screenshots';
import { closeSheet, waitForToastEnd } from './overlays';

const LONG_TEXT = '거실 등을 새로 단 뒤로 저녁마다 깜빡이고, 스위치에서 지직거리는 소리가 나요. '.repeat(6);

async function sendQuoteAs(pro, { extraLaborKrw = 0, name = '김서연', ...overrides } = {}) {
  const customer = await controls.createUser('customer', { display_name: name });
  const photo_keys = [await uploadSamplePhoto(controls, customer, 'request', SAMPLE_PHOTOS.outlet)];
  const request = await submitSampleRequest(controls, customer, { photo_keys, ...overrides });
  const quote = await sendSampleQuote(controls, pro, request, {
    lines: createSampleLines(request, extraLaborKrw),
  });
  return { customer, request, quote };
}

async function createJobFor(pro, status, options) {
  const { customer, request, quote } = await sendQuoteAs(pro, options);
  await acceptSampleQuote(controls, customer, quote);
  await payForTarget(controls, customer, { kind: 'request', id: request.id });
  const parties = { customer, pro, job: await controls.get(paths.job(request.id)) };
  if (status) await advanceJob(controls, parties, status);
  return parties;
}

async function finishWithPhoto(parties) {
  const { pro, job } = parties;
  await advanceJob(controls, parties, 'in_progress');
  await controls.call(pro, finishJobContract, {
    job_id: job.id,
    photo_keys: [await uploadSamplePhoto(controls, pro, 'job')],
  });
}

test('the customer follows a job, approves it and writes a review', async ({ page }) => {
  const material = await createMaterial(controls);
  const materials = [{ material_id: material.id, quantity: 3, price_krw: material.price_krw }];
  const parties = await createJobFor(await createVerifiedPro(controls), null, { materials });
  await openApp(page, parties.customer);
  await openRoute(page, 'JobDetail', { jobId: parties.job.id });
  await captureWithText(page, 'job-detail-customer-unscheduled', '영수증');
  await advanceJob(controls, parties, 'scheduled');
  await captureWithText(page, 'job-detail-customer-scheduled', '정해졌어요');
  await finishWithPhoto(parties);
  await captureWithText(page, 'job-detail-customer-finished', '작업 후');
  await clickLast(page, '완료 승인하기');
  await captureWithText(page, 'job-approve-sheet', '작업이 잘 끝났나요?');
  await clickLast(page, '네, 승인할게요');
  await clickLast(page, '별 4개', 'radio');
  await captureWithText(page, 'review-form', '좋아요');
  await clickLast(page, '후기 올리기');
  await waitForToastEnd(page, '소중한 후기 고마워요');
  await captureWithText(page, 'job-detail-customer-completed', '김**');
  await openRoute(page, 'Review', { jobId: parties.job.id });
  await captureWithText(page, 'review-posted', '이미 후기를 남겼어요');
});

test('the customer cancels a job', async ({ page }) => {
  const { customer, job } = await createJobInStatus(controls, 'scheduled');
  await openApp(page, customer);
  await openRoute(page, 'JobDetail', { jobId: job.id });
  await clickLast(page, '더 보기');
  await captureWithText(page, 'job-menu', '작업 취소하기');
  await clickLast(page, '작업 취소하기');
  await clickLast(page, '일정이 맞지 않아요');
  await captureScreen(page, 'job-cancel-sheet');
  await clickLast(page, '취소하고 환불하기');
  await captureWithText(page, 'job-detail-customer-refunded', '고객님이 취소했어요');
});

test('the customer reports a problem', async ({ page }) => {
  const { customer, job } = await createJobInStatus(controls, 'finished');
  await openApp(page, customer);
  await openRoute(page, 'JobDetail', { jobId: job.id });
  await clickLast(page, '문제가 있어요');
  await clickLast(page, '작업한 곳에 이상이 있어요', 'radio');
  await page.getByLabel('무슨 일이 있었나요?').fill(LONG_TEXT);
  await captureScreen(page, 'job-problem-form');
  await clickLast(page, '접수하기');
  await waitForToastEnd(page, '문제를 접수했어요');
  await captureWithText(page, 'job-detail-customer-disputed', '살펴보고 있어요');
});

test('the professional sets a visit, starts and finishes', async ({ page }) => {
  const preferred_dates = [addDays(getSeoulDate(await controls.getTime()), 6)];
  const parties = await createJobFor(await createVerifiedPro(controls), null, {
    preferred_dates,
    note: '도착하면 010-1234-5678로 전화 주세요',
  });
  await openApp(page, parties.pro);
  await openRoute(page, 'JobDetail', { jobId: parties.job.id });
  await captureWithText(page, 'job-detail-pro-unscheduled', '견적과 정산');
  await clickLast(page, '방문 시간 정하기');
  await page.getByText('고객님 희망일').waitFor();
  await clickLast(page, /월/, 'radio');
  await clickLast(page, '10:00', 'radio');
  await captureScreen(page, 'job-visit-form');
  await clickLast(page, '이 시간으로 정하기');
  await waitForToastEnd(page, '고객님께 방문 시간을 알렸어요');
  await captureScreen(page, 'job-detail-pro-scheduled');
  await clickLast(page, '작업 시작하기');
  await captureWithText(page, 'job-start-sheet', '작업을 시작할까요?');
  await clickLast(page, '지금 시작하기');
  await captureWithText(page, 'job-detail-pro-in-progress', '마친 모습을 사진으로');
  await clickLast(page, '작업 마치기');
  await captureWithText(page, 'job-finish-form', '마친 모습을 남겨 주세요');
  await clickLast(page, '고객님께 확인 요청하기');
  await waitForToastEnd(page, '고객님께 확인을 요청했어요');
  await captureWithText(page, 'job-detail-pro-finished', '승인되면 정산이');
  await controls.call(parties.customer, approveJobContract, { job_id: parties.job.id });
  await captureWithText(page, 'job-detail-pro-completed', '수고하셨어요');
});

test('my work', async ({ page }) => {
  const pro = await createVerifiedPro(controls);
  await openApp(page, pro);
  await openRoute(page, 'Tabs', { screen: 'Work' });
  await captureWithText(page, 'job-work-empty', '진행 중인 작업이 없어요');
  for (const status of ['finished', null, 'scheduled', 'completed', 'refunded'])
    await createJobFor(pro, status);
  await sendQuoteAs(pro);
  await captureWithText(page, 'job-work-active', '다음 방문');
  await clickLast(page, '내 견적', 'tab');
  await captureWithText(page, 'job-work-quotes', '137,000');
  await clickLast(page, '지난 작업', 'tab');
  await captureWithText(page, 'job-work-past', '취소·환불');
});

test('earnings and the profile', async ({ page }) => {
  const pro = await createVerifiedPro(controls);
  const operator = await controls.createUser('operator');
  await saveSampleAccount(controls, pro);
  await controls.advanceClock(-210 * DAY_MS);
  const history = [
    { dayCount: 120, extraLaborKrw: 40_000, name: '이도윤', stars: 4, text: LONG_TEXT },
    { dayCount: 30, extraLaborKrw: 180_000, name: '최지우', stars: 5, text: '' },
    {
      dayCount: 60,
      extraLaborKrw: 420_000,
      name: '정하준',
      stars: 5,
      text: '누전 원인을 금방 찾아 주셨어요.',
    },
  ];
  for (const { dayCount, stars, text, ...options } of history) {
    const { job } = await createJobFor(pro, 'completed', options);
    await submitSampleReview(controls, job, { stars, text });
    await controls.call(operator, recordPayoutContract, { payout_id: job.id });
    await controls.advanceClock(dayCount * DAY_MS);
  }
  await createJobFor(pro, 'completed', { extraLaborKrw: 150_000 });
  await createJobFor(pro, 'in_progress');

  await openApp(page, pro);
  await openRoute(page, 'Tabs', { screen: 'Earnings' });
  await captureWithText(page, 'payout-earnings', '보관 중');
  await clickLast(page, '이전 6개월');
  await page.getByRole('radio', { name: /159,300원/ }).waitFor();
  await clickLast(page, '다음 6개월');
  await clickLast(page, /입금 예정/);
  await captureWithText(page, 'payout-breakdown-sheet', '수수료');
  const { customer, quote } = await sendQuoteAs(pro);
  await openApp(page, customer);
  await openRoute(page, 'QuoteDetail', { quoteId: quote.id });
  await captureWithText(page, 'quote-detail-reviews', '정**');
  await clickLast(page, '모두 보기');
  await captureWithText(page, 'review-profile', '이**');
});

test('a new professional adds a bank account', async ({ page }) => {
  const pro = await createVerifiedPro(controls);
  await openApp(page, pro);
  await openRoute(page, 'ProProfile', { proId: pro.id });
  await captureWithText(page, 'review-profile-empty', '아직 후기가 없어요');
  await openRoute(page, 'Tabs', { screen: 'Earnings' });
  await captureWithText(page, 'payout-earnings-empty', '아직 정산 내역이 없어요');
  await clickLast(page, '계좌 등록하기');
  await clickLast(page, '저장');
  await captureWithText(page, 'payout-account-invalid', '은행을 골라 주세요.');
  await clickLast(page, /은행 고르기/);
  await captureWithText(page, 'payout-bank-sheet', '카카오뱅크');
});

test('the operator resolves a dispute', async ({ page }) => {
  const operator = await controls.createUser('operator');
  await openApp(page, operator);
  await openRoute(page, 'Tabs', { screen: 'Disputes' });
  await captureWithText(page, 'job-disputes-empty', '처리할 분쟁이 없어요');
  const { job } = await createJobFor(await createVerifiedPro(controls), 'disputed');
  await captureWithText(page, 'job-disputes', '1건 대기');
  await clickLast(page, /작업한 곳에 이상이 있어요/);
  await captureWithText(page, 'job-dispute-detail', '영수증');
  await clickLast(page, '환불로 결정');
  await captureWithText(page, 'job-dispute-sheet', '환불로 결정할까요?');
  await closeSheet(page);
  const reason = '사진과 채팅을 확인했고, 배선 연결이 불량해 환불해요.';
  await controls.call(operator, resolveDisputeContract, { job_id: job.id, outcome: 'refunded', reason });
  await captureWithText(page, 'job-dispute-resolved', reason);
  await openRoute(page, 'Tabs', { screen: 'Disputes' });
  await clickLast(page, '처리 완료', 'radio');
  await captureWithText(page, 'job-disputes-resolved', '취소·환불');
});

test('the operator records a transfer', async ({ page }) => {
  await openApp(page, await controls.createUser('operator'));
  await openRoute(page, 'OperatorPayouts');
  await captureWithText(page, 'payout-transfers-empty', '보낼 정산이 없어요');
  await saveSampleAccount(controls, (await createJobInStatus(controls, 'completed')).pro);
  await createJobFor(await createVerifiedPro(controls, { business_name: '한빛전기공사' }), 'completed', {
    extraLaborKrw: 9_000_000,
  });
  await captureWithText(page, 'payout-transfers', '2건 대기');
  await clickLast(page, '이체 처리');
  await captureWithText(page, 'payout-transfer-no-account', '등록하지 않았어요');
  await closeSheet(page);
  await page.getByRole('button', { name: '이체 처리' }).first().click();
  await captureWithText(page, 'payout-transfer-sheet', '보낼 금액');
  await clickLast(page, '보냈어요');
  await waitForToastEnd(page, '이체를 기록했어요');
  await clickLast(page, '이체 완료', 'radio');
  await captureWithText(page, 'payout-transfers-paid', '밝은전기');
});

test('the operator records the payout of an erased professional', async ({ page }) => {
  await eraseSampleAccount(controls, (await createJobInStatus(controls, 'completed')).pro);
  await openApp(page, await controls.createUser('operator'));
  await openRoute(page, 'OperatorPayouts');
  await clickLast(page, '이체 처리');
  await captureWithText(page, 'payout-transfer-erased', '탈퇴한 기사님이라');
  await clickLast(page, '보냈어요');
  await page.getByText('보낼 정산이 없어요').waitFor();
});

const READING_SCREENS = [
  { name: 'job-detail', role: 'customer', route: 'JobDetail' },
  { name: 'job-problem', role: 'customer', route: 'ReportProblem' },
  { name: 'job-visit', role: 'pro', route: 'VisitTime' },
  { name: 'job-finish', role: 'pro', route: 'FinishJob' },
  { name: 'job-work', role: 'pro', route: 'Tabs', tab: 'Work' },
  { name: 'job-disputes', role: 'operator', route: 'Tabs', tab: 'Disputes' },
  { name: 'job-dispute-detail', role: 'operator', route: 'DisputeDetail' },
  { name: 'review-form', role: 'customer', route: 'Review' },
  { name: 'review-profile', role: 'customer', route: 'ProProfile' },
  { name: 'payout-earnings', role: 'pro', route: 'Tabs', tab: 'Earnings' },
  { name: 'payout-account', role: 'pro', route: 'BankAccount' },
  { name: 'payout-transfers', role: 'operator', route: 'OperatorPayouts' },
];

for (const { name, role, route, tab } of READING_SCREENS) {
  test(`states of ${name}`, async ({ page }) => {
    const params = tab ? { screen: tab } : { jobId: 'job', proId: 'pro' };
    await captureStates(page, name, { user: await controls.createUser(role), route, params });
  });
}
