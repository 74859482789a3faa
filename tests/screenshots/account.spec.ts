import { paths, requestDeletionContract, suspendProContract } from '@bulbit/domain';

import { advanceJob } from '../../dev/scenarios/job';
import { createPaidJob } from '../../dev/scenarios/payment';
import { createVerifiedPro } from '../../dev/scenarios/pro';
import { controls, openRoute, openApp, test } from '../support/browser';
import { captureScreen, captureStates } from '../support/screenshots';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function openTab(page, user, screen) {
  await openApp(page, user);
  await openRoute(page, 'Tabs', { screen });
}

async function createDelayedDeletion() {
  const parties = await createPaidJob(controls);
  await advanceJob(controls, parties, 'completed');
  await controls.call(parties.pro, requestDeletionContract, {});
  return parties.pro;
}

test("a customer's profile", async ({ page }) => {
  await openTab(page, await controls.createUser('customer'), 'Profile');
  await captureScreen(page, 'account-profile-customer');
  for (const [label, state] of [
    ['이름 바꾸기', 'name'],
    ['글자 크기', 'text-size'],
    ['테마', 'theme'],
    ['로그아웃', 'sign-out'],
  ]) {
    await pressButton(page, label);
    await captureScreen(page, `account-profile-${state}`);
    await pressButton(page, '닫기');
  }
  await pressButton(page, '도움말');
  await pressButton(page, '견적은 어떻게 오나요?');
  await captureScreen(page, 'account-help');
});

test("a professional's profile with a long name", async ({ page }) => {
  const user = await controls.createUser('pro', {
    display_name: '남궁정호 마포구 전기 조명 누전 전문 기사',
    phone: null,
    email: 'jeongho.namgung.electric@mail.example.com',
  });
  await openTab(page, await createVerifiedPro(controls, { user }), 'Profile');
  await page.getByText('인증 완료').waitFor();
  await captureScreen(page, 'account-profile-pro');
  await openRoute(page, 'Help');
  await pressButton(page, '수수료는 얼마인가요?');
  await captureScreen(page, 'account-help-pro');
});

test('requesting deletion', async ({ page }) => {
  await openApp(page, await controls.createUser('customer'));
  await openRoute(page, 'DeleteAccount');
  await page.getByText('신청하면 바로').waitFor();
  await captureScreen(page, 'account-delete');
  await pressButton(page, '탈퇴 신청하기');
  await captureScreen(page, 'account-delete-confirm');
  await pressButton(page, '탈퇴하기');
  await page.getByText('탈퇴 신청됨').waitFor();
  await captureScreen(page, 'account-restricted-deleting');
});

test('a blocked deletion', async ({ page }) => {
  const parties = await createPaidJob(controls);
  await advanceJob(controls, parties, 'scheduled');
  await openApp(page, parties.customer);
  await openRoute(page, 'DeleteAccount');
  await page.getByText('아직 탈퇴할 수 없어요').waitFor();
  await captureScreen(page, 'account-delete-blocked');
});

test('a delayed deletion', async ({ page }) => {
  await openApp(page, await createDelayedDeletion());
  await captureScreen(page, 'account-restricted-delayed');
});

test('a suspended account', async ({ page }) => {
  const customer = await controls.createUser('customer');
  await controls.write({ [paths.user(customer.id)]: { suspended_at: await controls.getTime() } });
  await openApp(page, customer);
  await captureScreen(page, 'account-restricted-suspended');
});

test("the operator's More tab", async ({ page }) => {
  const operator = await controls.createUser('operator');
  await createDelayedDeletion();
  const pro = await createVerifiedPro(controls, { operator });
  await controls.call(operator, suspendProContract, {
    pro_id: pro.id,
    reason: '앱 밖 결제를 요구했다는 신고가 두 번 확인됐어요.',
  });
  await openTab(page, operator, 'More');
  await page.getByRole('button', { name: '미뤄진 탈퇴 1' }).waitFor();
  await captureScreen(page, 'account-more');
  await pressButton(page, '미뤄진 탈퇴');
  await page.getByText('정산 전').waitFor();
  await captureScreen(page, 'account-delayed-deletions');
  await openRoute(page, 'ActionLog');
  await page.getByText('기사님 활동 정지').waitFor();
  await captureScreen(page, 'account-action-log');
});

test('empty operator lists', async ({ page }) => {
  await openApp(page, await controls.createUser('operator'));
  await openRoute(page, 'ActionLog');
  await page.getByText('아직 기록이 없어요').waitFor();
  await captureScreen(page, 'account-action-log-empty');
  await openRoute(page, 'DelayedDeletions');
  await page.getByText('미뤄진 탈퇴가 없어요').waitFor();
  await captureScreen(page, 'account-delayed-deletions-empty');
});

for (const [name, role, route, params] of [
  ['delete', 'customer', 'DeleteAccount'],
  ['more', 'operator', 'Tabs', { screen: 'More' }],
  ['action-log', 'operator', 'ActionLog'],
  ['delayed-deletions', 'operator', 'DelayedDeletions'],
]) {
  test(`read states of ${name}`, async ({ page }) => {
    await captureStates(page, `account-${name}`, { user: await controls.createUser(role), route, params });
  });
}
