import { clickLast } from '../support/pageActions';

export async function closeSheet(page) {
  await clickLast(page, '닫기');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Waits until the toast with `text` has appeared and gone, so that it covers no capture. */
export async function waitForToastEnd(page, text) {
  const toast = page.getByText(text, { exact: true });
  await toast.waitFor();
  await toast.waitFor({ state: 'detached' });
}
