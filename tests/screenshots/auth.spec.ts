import { DURATIONS_MS } from '@bulbit/domain';

import { getLatestCode, getWrongCode } from '../../dev/scenarios/auth';
import { controls, openRoute, openApp, setNetworkMode, test } from '../support/browser';
import { captureScreen } from '../support/screenshots';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openCodeScreen(page) {
  await openApp(page);
  await pressButton(page, '시작하기');
  await page.getByLabel('휴대폰 번호 또는 이메일').fill('01012345678');
  await pressButton(page, '인증번호 받기');
  const input = page.getByLabel('인증번호 6자리');
  await input.waitFor();
  return input;
}

test('welcome and sign-in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'auth-welcome');
  await pressButton(page, '시작하기');
  await captureScreen(page, 'auth-sign-in-empty');
  await page.getByLabel('휴대폰 번호 또는 이메일').fill('010-123');
  await pressButton(page, '인증번호 받기');
  await captureScreen(page, 'auth-sign-in-invalid');
  await page.getByLabel('휴대폰 번호 또는 이메일').fill('010-1234-5678');
  await setNetworkMode(page, 'failing');
  await pressButton(page, '인증번호 받기');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-sign-in-failed');
  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'auth-sign-in-offline');
});

test('code', async ({ page }) => {
  const input = await openCodeScreen(page);
  await input.fill('481');
  await captureScreen(page, 'auth-code-typing');
  await input.fill(await getWrongCode(controls));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-code-wrong');
  await controls.advanceClock(DURATIONS_MS.codeLifetime);
  await page.evaluate(() => window.bulbit.syncClock());
  await input.fill(await getLatestCode(controls));
  await page.getByText('시간이 지났거나').waitFor();
  await page.getByRole('button', { name: '인증번호 다시 받기' }).waitFor();
  await captureScreen(page, 'auth-code-expired');
});

test('sign-up', async ({ page }) => {
  const input = await openCodeScreen(page);
  await input.fill(await getLatestCode(controls));
  await page.getByRole('radio', { name: /^고객/ }).click();
  await captureScreen(page, 'auth-sign-up-role');
  await pressButton(page, '다음');
  await page.getByLabel('이름').fill('김서연');
  await captureScreen(page, 'auth-sign-up-name');
  await pressButton(page, '다음');
  await page.getByRole('checkbox', { name: '이용약관에 동의해요' }).click();
  await captureScreen(page, 'auth-sign-up-consent');
  await pressButton(page, '닫기');
  await captureScreen(page, 'auth-sign-up-leave');
  await pressButton(page, '로그아웃');
  await page.getByRole('button', { name: '시작하기', exact: true }).waitFor();
});

test('legal documents', async ({ page }) => {
  await openApp(page);
  for (const document of ['terms', 'privacy']) {
    await openRoute(page, 'Policy', { document });
    await captureScreen(page, `auth-${document}`);
  }
  await openRoute(page, 'Business');
  await captureScreen(page, 'auth-business');
  await openRoute(page, 'Licenses');
  await captureScreen(page, 'auth-licenses');
  await page.getByRole('button', { name: /^Pretendard/ }).click();
  await captureScreen(page, 'auth-licenses-text');
});
