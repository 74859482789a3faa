import { controls, expect, openRoute, openApp, test } from '../support/browser';
import { createSampleDraft } from '../support/sampleDraft';
import { captureScreen, captureTransient } from '../support/screenshots';
import { clickControl, resumeDraft } from '../support/wizardPage';

const SHEET_CLOSE_MS = 500;

test('the crash screen and its recovery', async ({ page }) => {
  await openApp(page, await controls.createUser('customer'));
  // React logs the error that the boundary catches.
  page.removeAllListeners('console');
  await openRoute(page, 'RequestDetail');
  await page.getByText('화면에 문제가 생겼어요').waitFor();
  await captureScreen(page, 'ui-crash');

  await clickControl(page, '다시 시도');
  await expect(page.getByRole('button', { name: '새 견적 요청' })).toBeVisible();
});

test('a toast', async ({ page }) => {
  const draft = createSampleDraft('dates', { preferredDates: null });
  await resumeDraft(page, await controls.createUser('customer'), draft);
  for (const index of [1, 2, 3, 4]) await page.getByRole('checkbox').nth(index).click();
  await page.getByRole('alert').waitFor();
  await captureTransient(page, 'ui-toast');
});

test('advice that opens below the visible area of the symptom sheet', async ({ page }) => {
  await resumeDraft(page, await controls.createUser('customer'), createSampleDraft('tasks'));
  await clickControl(page, /증상으로/);
  const symptom = page.getByRole('checkbox', { name: /연기나 불꽃/ });
  await symptom.click({ trial: true });
  await symptom.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await symptom.click();
  await expect(page.getByRole('dialog').getByRole('button', { name: '119에 전화' })).toBeInViewport({
    ratio: 1,
  });
  await captureTransient(page, 'request-wizard-emergency');
});

test('a sheet keeps typed text after a backdrop tap and under a pushed screen', async ({ page }) => {
  await openApp(page, await controls.createUser('customer'));
  await openRoute(page, 'Tabs', { screen: 'Profile' });
  await clickControl(page, '이름 바꾸기');
  const nameInput = page.getByRole('textbox', { name: '이름' });
  await nameInput.fill('김순자');
  await captureTransient(page, 'ui-sheet-typed');
  await page.mouse.click(195, 120);
  await page.waitForTimeout(SHEET_CLOSE_MS);
  await expect(nameInput).toBeVisible();

  await openRoute(page, 'Help');
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickControl(page, '뒤로');
  await expect(nameInput).toHaveValue('김순자');
});
