import { addDays, collections, getSeoulDate } from '@bulbit/domain';

import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { createSampleThread, writeMessageHistory } from '../../dev/scenarios/chat';
import { seedMarketplace } from '../../dev/seed';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { controls, expect, openRoute, openApp, test } from '../support/browser';
import { captureWithText, clickLast, pickPhoto, waitForText } from '../support/pageActions';
import { captureScreen } from '../support/screenshots';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Each tab's label, and a text of the seed data that it shows. */
const TABS_BY_ROLE = {
  customer: {
    home: ['홈', '차단기 2개'],
    shop: ['자재', /LED/],
    threads: ['채팅', '한결전기'],
    profile: ['내 정보', TEST_LOGINS.customer.name],
  },
  pro: {
    feed: ['요청', /연남동/],
    work: ['내 작업', '작업 중'],
    threads: ['채팅', /고객님/],
    earnings: ['정산', '보관 중'],
    profile: ['내 정보', TEST_LOGINS.pro.name],
  },
  operator: {
    verification: ['인증', '든든전기'],
    disputes: ['분쟁', /새빛조명/],
    orders: ['주문', /콘센트/],
    catalog: ['자재', /LED/],
    more: ['더 보기', TEST_LOGINS.operator.name],
  },
};

const openTab = (page, label) => clickLast(page, new RegExp(`^${label}`), 'tab');
const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const getRouteName = (page) => page.evaluate(() => window.bulbit.getRouteName());

async function signInAs(page, role) {
  const users = await controls.list({ collection: collections.users });
  await openApp(
    page,
    users.find(({ phone }) => phone === TEST_LOGINS[role].phone),
  );
}

async function pickValue(page, mode, value) {
  await page.getByLabel(mode, { exact: true }).fill(value);
  await page.getByRole('button', { name: '완료', exact: true }).click();
}

async function scrollToText(page, text, deltaY) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(page.getByText(text, { exact: true }).first()).toBeAttached({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

async function captureTabs(page) {
  for (const [role, tabs] of Object.entries(TABS_BY_ROLE)) {
    await signInAs(page, role);
    for (const [name, [label, text]] of Object.entries(tabs)) {
      await openTab(page, label);
      await captureWithText(page, `marketplace-${role}-${name}`, text);
    }
  }
}

async function sendQuote(page) {
  await signInAs(page, 'pro');
  await clickLast(page, /합정동/);
  await clickLast(page, '견적 쓰기');
  await clickLast(page, /지난번/);
  await page.getByRole('textbox', { name: /출장비/ }).click();
  await clickLast(page, '출장비 +10,000');
  await clickLast(page, /방문 가능일/);
  await pickValue(page, 'date', addDays(getSeoulDate(await controls.getTime()), 2));
  await clickLast(page, /견적 보내기/);
  await waitForText(page, '견적을 보냈어요');
}

async function rescheduleVisit(page) {
  await signInAs(page, 'pro');
  await clickLast(page, /다음 방문/);
  await clickLast(page, '복사');
  await expect.poll(() => readClipboard(page)).toContain('망원동');

  await clickLast(page, '방문 시간 바꾸기');
  await clickLast(page, '다른 날짜');
  await pickValue(page, 'date', addDays(getSeoulDate(await controls.getTime()), 9));
  await clickLast(page, '다른 시간');
  await pickValue(page, 'time', '08:30');
  await clickLast(page, '이 시간으로 정하기');
  await waitForText(page, '고객님께 방문 시간을 알렸어요');

  await clickLast(page, '채팅하기');
  await clickLast(page, '주차할 수 있나요?');
  await waitForText(page, /방문 일정:.*08:30/);
  await clickLast(page, /작업 진행 보기/);
  await captureWithText(page, 'marketplace-pro-job', '견적과 정산');
  await clickLast(page, '뒤로');
  await expect.poll(() => getRouteName(page)).toBe('Feed');
}

async function compareAndPay(page) {
  await signInAs(page, 'customer');
  await clickLast(page, /조명 3개/);
  await clickLast(page, '나란히 비교하기');
  await clickLast(page, '한결전기 견적 보기');
  await captureWithText(page, 'marketplace-customer-quote', '사업자등록번호');
  await clickLast(page, /한결전기/);
  await clickLast(page, '프로필 신고');
  await clickLast(page, '거짓 정보', 'radio');
  await clickLast(page, '신고하기');
  await waitForText(page, '신고를 접수했어요');
  await clickLast(page, '뒤로');

  await clickLast(page, /수락하고 결제/);
  const [checkout] = await Promise.all([page.waitForEvent('popup'), clickLast(page, /^결제하기/)]);
  await checkout.getByRole('button', { name: /원 결제하기/ }).click({ noWaitAfter: true });
  await clickLast(page, '기사님께 메시지 보내기');
  await waitForText(page, '결제가 끝나 작업이 확정됐어요');
}

async function reportProblem(page) {
  await signInAs(page, 'customer');
  await clickLast(page, /^알림(?! 켜기)/);
  await clickLast(page, /작업이 끝났어요/);
  await clickLast(page, '문제가 있어요');
  await clickLast(page, '작업이 덜 끝났어요', 'radio');
  await page.getByLabel('무슨 일이 있었나요?').fill('차단기 덮개가 닫히지 않아요.');
  await pickPhoto(page, SAMPLE_PHOTOS.outlet);
  await clickLast(page, '접수하기');
  await waitForText(page, '살펴보고 있어요');
}

async function resolveDispute(page) {
  await signInAs(page, 'operator');
  await openTab(page, '분쟁');
  await clickLast(page, /작업이 덜 끝났어요/);
  await captureWithText(page, 'marketplace-operator-dispute', '영수증');
  await clickLast(page, /채팅 내용 보기/);
  await waitForText(page, '읽기만 할 수 있어요');
  await clickLast(page, '뒤로');
  await clickLast(page, /접수된 문제/);
  await clickLast(page, '닫기');
  await clickLast(page, '작업 완료로 결정');
  await page.getByLabel('결정 이유').fill('기사님이 다시 방문해 덮개를 고쳤어요.');
  await clickLast(page, '완료 처리하기');
  await waitForText(page, '양쪽에 결정을 알렸어요');
}

async function approveApplicant(page) {
  await signInAs(page, 'operator');
  await clickLast(page, /든든전기/);
  await clickLast(page, '신분증 사진');
  await clickLast(page, '확대');
  await captureScreen(page, 'marketplace-operator-document');
  await clickLast(page, '닫기');
  await clickLast(page, '승인');
  await clickLast(page, '승인하기');
  await waitForText(page, '승인했어요');
  await expect.poll(() => getRouteName(page)).toBe('VerificationQueue');
}

async function copyPayoutAccount(page) {
  await signInAs(page, 'operator');
  await openTab(page, '더 보기');
  await clickLast(page, /정산/);
  // The newest payout is that of the resolved dispute, whose professional has a bank account.
  await clickLast(page, '이체 처리');
  await clickLast(page, '계좌번호 복사');
  await expect.poll(() => readClipboard(page)).toMatch(/^\d{10,16}$/);
}

async function readOldestNotification(page) {
  await signInAs(page, 'pro');
  await clickLast(page, /^알림(?! 켜기)/);
  await waitForText(page, '오늘');
  await scrollToText(page, '기사님 인증이 끝났어요', 2000);
  await clickLast(page, '모두 읽음으로 표시');
  await expect(page.getByText('모두 읽음으로 표시')).toBeHidden();
}

test('each role uses the seeded marketplace', async ({ page }) => {
  test.slow();
  await seedMarketplace(controls);
  for (const runStep of [
    captureTabs,
    sendQuote,
    rescheduleVisit,
    readOldestNotification,
    compareAndPay,
    reportProblem,
    resolveDispute,
    approveApplicant,
    copyPayoutAccount,
  ]) {
    await test.step(runStep.name, () => runStep(page));
  }
});

test('scrolling up a long thread loads its older pages', async ({ page }) => {
  const thread = await createSampleThread(controls);
  await writeMessageHistory(controls, thread, 70);
  await openApp(page, thread.customer);
  await openRoute(page, 'Chat', { threadId: thread.threadId });
  await waitForText(page, 'Message 70');
  await scrollToText(page, 'Message 1', -2000);
});
