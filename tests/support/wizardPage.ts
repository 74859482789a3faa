import { openApp } from './browser';

export function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function clickControl(page, name, role) {
  return findControl(page, name, role).click();
}

/** Stores `draft` on the device, starts the app and continues the draft from Home. */
export async function resumeDraft(page, customer, draft) {
  await openApp(page, customer);
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`bulbit/${customer.id}/request-draft`, JSON.stringify({ version: 1, state: { draft } })],
  );
  await page.reload();
  await clickControl(page, '이어서 쓰기');
}
