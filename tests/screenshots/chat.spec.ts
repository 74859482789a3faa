import { randomUUID } from 'node:crypto';

import {
  cancelRequestContract,
  DAY_MS,
  getThreadId,
  markThreadReadContract,
  MINUTE_MS,
  paths,
  reportContentContract,
  resolveReportContract,
  sendMessageContract,
  setUserBlockContract,
} from '@bulbit/domain';

import { createSampleThread, sendSampleMessage } from '../../dev/scenarios/chat';
import { advanceJob } from '../../dev/scenarios/job';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { createPaidJob } from '../../dev/scenarios/payment';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { controls, openRoute, openApp, setNetworkMode, test } from '../support/browser';
import { captureWithText, clickLast } from '../support/pageActions';
import { captureScreen, captureStates } from '../support/screenshots';
import { closeSheet } from './overlays';

const click = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function sendMessages(threadId, messages) {
  let message;
  for (const [sender, body] of messages) {
    await controls.advanceClock(MINUTE_MS);
    message = await sendSampleMessage(controls, sender, threadId, body);
  }
  return message;
}

async function openScreen(page, user, route, params, text) {
  await openApp(page, user);
  await openRoute(page, route, params);
  await page.getByText(text).last().waitFor();
}

async function report(user, target, category, note = '') {
  const reportId = randomUUID();
  await controls.call(user, reportContentContract, {
    report_id: reportId,
    target,
    category,
    note,
    should_block: false,
  });
  return reportId;
}

test('a conversation before payment', async ({ page }) => {
  const { customer, pro, request, threadId } = await createSampleThread(controls);
  await openScreen(page, customer, 'Chat', { threadId }, '첫 메시지를 보내 보세요');
  await captureScreen(page, 'chat-thread-empty');

  const { sequence } = await sendMessages(threadId, [
    [pro, '안녕하세요. 전기가 나갈 때 쓰고 있던 기기가 있었나요?'],
    [customer, '비 오는 날에만 그래요'],
    [customer, '010-1234-5678로 전화 주세요'],
    [pro, '베란다 콘센트부터 보겠습니다. 수요일 오전 괜찮으세요?'],
  ]);
  await controls.call(pro, markThreadReadContract, { thread_id: threadId, sequence });
  await page.getByText('읽음').last().waitFor();
  await captureScreen(page, 'chat-thread-quote');

  await setNetworkMode(page, 'offline');
  await page.getByRole('textbox', { name: '메시지' }).fill('네, 10시에 집에 있어요');
  await click(page, '보내기');
  await captureScreen(page, 'chat-thread-unsent');

  await controls.call(customer, cancelRequestContract, { request_id: request.id });
  await setNetworkMode(page, 'online');
  await page.getByRole('alert').getByText('요청이 취소되어').waitFor();
  await captureScreen(page, 'chat-thread-closed');
});

test('a conversation during a job', async ({ page }) => {
  const parties = await createPaidJob(controls);
  const { customer, pro, request } = parties;
  const threadId = getThreadId(request.id, pro.id);
  await advanceJob(controls, parties, 'scheduled');
  const imageKey = await uploadSamplePhoto(controls, customer, 'chat');
  await controls.call(customer, sendMessageContract, {
    thread_id: threadId,
    message_id: randomUUID(),
    body: '',
    image_key: imageKey,
  });
  await controls.advanceClock(DAY_MS);
  await sendMessages(threadId, [
    [pro, '지금 출발해요'],
    [customer, 'https://map.example.com/place/mangwon-dong-world-cup-ro-13-gil-24 여기예요'],
  ]);
  await openScreen(page, pro, 'Chat', { threadId }, '여기예요');
  await captureScreen(page, 'chat-thread-job');

  await advanceJob(controls, parties, 'disputed');
  await openScreen(page, await controls.createUser('operator'), 'Chat', { threadId }, '여기예요');
  await captureScreen(page, 'chat-thread-operator');
});

test('reporting and blocking', async ({ page }) => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  await sendMessages(threadId, [[pro, '앱 말고 현금으로 주시면 깎아 드려요']]);
  await openScreen(page, customer, 'Chat', { threadId }, '현금으로');
  await click(page, '대화 메뉴');
  await captureScreen(page, 'chat-thread-menu');
  await click(page, '메시지 신고하기');
  await captureScreen(page, 'chat-thread-choose-message');
  await click(page, '이 메시지 신고');
  await page.getByRole('radio', { name: '앱 밖 결제 요구' }).click();
  await captureScreen(page, 'operator-report-sheet');

  await controls.call(customer, setUserBlockContract, { user_id: pro.id, is_blocked: true });
  await click(page, '닫기');
  await page.getByText('차단한 상대예요').waitFor();
  await captureScreen(page, 'chat-thread-blocked');
  await openRoute(page, 'BlockedUsers');
  await page.getByText(/일\s차단$/).waitFor();
  await captureScreen(page, 'operator-blocked-users');
});

test('threads and notifications', async ({ page }) => {
  const { customer, pros, request } = await createQuotedRequest(controls, { quoteCount: 3 });
  await sendMessages(getThreadId(request.id, pros[1].id), [[customer, '토요일도 가능하신가요?']]);
  await controls.advanceClock(DAY_MS);
  await sendMessages(getThreadId(request.id, pros[0].id), [
    [pros[0], '안녕하세요'],
    [
      pros[0],
      '베란다 콘센트부터 보겠습니다. 수요일 오전 괜찮으세요? 어려우시면 목요일 오후에도 갈 수 있어요.',
    ],
  ]);
  await openScreen(page, customer, 'Tabs', { screen: 'Threads' }, '베란다');
  await captureScreen(page, 'chat-threads');
  await openRoute(page, 'Notifications');
  await page.getByText('새 메시지가 왔어요').waitFor();
  await captureScreen(page, 'notification-list');
});

test('a long name and a long message', async ({ page }) => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  await controls.write({
    [paths.thread(threadId)]: { pro_name: '주식회사 대한민국 종합 전기조명 설비공사 서울 마포 본점' },
  });
  const sentence = '분전함을 열어 차단기마다 절연 저항을 재 보고, 누전되는 회로를 찾겠습니다. ';
  await sendMessages(threadId, [[pro, sentence.repeat(8)]]);
  await openScreen(page, customer, 'Tabs', { screen: 'Threads' }, '분전함');
  await captureScreen(page, 'chat-threads-long');
  await clickLast(page, /주식회사/);
  await page.getByRole('textbox', { name: '메시지' }).fill('010-1234-5678로 전화 주세요. '.repeat(5));
  await captureWithText(page, 'chat-thread-long', '연락처는 가려서');
});

test('the report queue', async ({ page }) => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  const operator = await controls.createUser('operator');
  const message = await sendMessages(threadId, [[pro, '앱 말고 현금으로 주시면 깎아 드려요']]);
  const target = { kind: 'message', thread_id: threadId, message_id: message.id };
  await report(customer, target, 'outside_payment', '계속 현금으로 달라고 해요.');
  await controls.advanceClock(90 * MINUTE_MS);
  const profileReportId = await report(
    pro,
    { kind: 'profile', user_id: customer.id },
    'abuse',
    '전화로 욕설을 했어요.',
  );
  await openScreen(page, operator, 'Reports', undefined, '욕설·괴롭힘');
  await captureScreen(page, 'operator-reports');

  await page.getByText('앱 밖 결제 요구').click();
  await page.getByText('신고 당시 내용').waitFor();
  await captureScreen(page, 'operator-report-detail');
  await click(page, '계정 정지하기');
  await captureWithText(page, 'operator-report-decision', '처리 이유');
  await closeSheet(page);

  await controls.call(operator, resolveReportContract, {
    report_id: profileReportId,
    decision: 'suspend',
    reason: '반복된 욕설',
  });
  await click(page, '뒤로');
  await page.getByRole('radio', { name: '처리 완료' }).click();
  await page.getByText('계정 정지', { exact: true }).waitFor();
  await captureScreen(page, 'operator-reports-resolved');
  await clickLast(page, /욕설·괴롭힘/);
  await captureWithText(page, 'operator-report-resolved', '반복된 욕설');
  await click(page, '뒤로');
  await page.getByRole('radio', { name: '정지된 계정' }).click();
  await page.getByText('정지 풀기').waitFor();
  await captureScreen(page, 'operator-suspended-customers');
});

test('empty lists', async ({ page }) => {
  await openScreen(
    page,
    await controls.createUser('customer'),
    'Tabs',
    { screen: 'Threads' },
    '아직 대화가 없어요',
  );
  await captureScreen(page, 'chat-threads-empty');
  await openRoute(page, 'Notifications');
  await page.getByText('아직 알림이 없어요').waitFor();
  await captureScreen(page, 'notification-list-empty');
  await openRoute(page, 'BlockedUsers');
  await page.getByText('차단한 사용자가 없어요').waitFor();
  await captureScreen(page, 'operator-blocked-users-empty');
  await openScreen(
    page,
    await controls.createUser('operator'),
    'Reports',
    undefined,
    '기다리는 신고가 없어요',
  );
  await captureScreen(page, 'operator-reports-empty');
});

for (const [name, role, route, params] of [
  ['chat-thread', 'customer', 'Chat', { threadId: 'request:pro' }],
  ['chat-threads', 'customer', 'Tabs', { screen: 'Threads' }],
  ['notification-list', 'customer', 'Notifications'],
  ['operator-blocked-users', 'customer', 'BlockedUsers'],
  ['operator-reports', 'operator', 'Reports'],
  ['operator-report-detail', 'operator', 'ReportDetail', { reportId: 'report' }],
]) {
  test(`read states of ${name}`, async ({ page }) => {
    await captureStates(page, name, { user: await controls.createUser(role), route, params });
  });
}
