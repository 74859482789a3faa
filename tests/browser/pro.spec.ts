import { paths } from '@bulbit/domain';
import { range } from 'es-toolkit';

import { createVerifiedPro } from '../../dev/scenarios/pro';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { controls, expect, openRoute, openApp, test } from '../support/browser';

// A browser has no keyboard, so the viewport is what a 300-high one leaves of a 360 × 640 screen.
test('failure case 12: every focused quote field and Send stay visible above the keyboard', async ({
  page,
}) => {
  const request = await submitSampleRequest(controls, await controls.createUser('customer'));
  await page.setViewportSize({ width: 360, height: 340 });
  await openApp(page, await createVerifiedPro(controls));
  await openRoute(page, 'QuoteEditor', { requestId: request.id });
  await page.getByRole('textbox').first().waitFor();

  const fields = await page.getByRole('textbox').all();
  expect(fields).toHaveLength(7);
  for (const field of fields) {
    await field.click();
    await field.fill('10000');
    await expect(field).toBeFocused();
    await expect(field).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByRole('button', { name: /견적 보내기/ })).toBeInViewport({ ratio: 0.99 });
  }
});

test('scrolling the feed loads the next page', async ({ page }) => {
  const template = await submitSampleRequest(controls, await controls.createUser('customer'));
  const requests = range(1, 26).map((number) => ({
    ...template,
    id: `request-${number}`,
    tasks: [{ ...template.tasks[0], quantity: number }],
    created_at: template.created_at - number,
  }));
  await controls.write(Object.fromEntries(requests.map((request) => [paths.request(request.id), request])));
  await openApp(page, await createVerifiedPro(controls));
  await page.getByText('조명 1개').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(page.getByText('조명 25개')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
