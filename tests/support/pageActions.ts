import { captureScreen } from './screenshots';

/** Clicks the match of the top screen or sheet, which comes last in the document. */
export function clickLast(page, name, role = 'button') {
  return page.getByRole(role, { name }).last().click();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export async function captureWithText(page, name, text) {
  await waitForText(page, text);
  await captureScreen(page, name);
}

export async function pickPhoto(page, base64) {
  const chooser = page.waitForEvent('filechooser');
  await clickLast(page, '앨범에서 고르기');
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
  await (await chooser).setFiles(file);
  await waitForText(page, '올렸어요');
}
