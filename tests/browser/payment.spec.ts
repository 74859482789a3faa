import { collections } from '@bulbit/domain';

import { createVerifiedPro } from '../../dev/scenarios/pro';
import { sendSampleQuote } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { controls, expect, findSeriousViolations, openRoute, openApp, test } from '../support/browser';

const BUSINESS_NAME = '<b>밝은</b>전기';

async function openCheckout(page, buttonName) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  return popup;
}

test('a customer accepts a quote, is declined, retries on the checkout page and reaches the job', async ({
  page,
}) => {
  const customer = await controls.createUser('customer');
  const request = await submitSampleRequest(controls, customer);
  await sendSampleQuote(
    controls,
    await createVerifiedPro(controls, { business_name: BUSINESS_NAME }),
    request,
  );
  await openApp(page, customer);
  await openRoute(page, 'RequestDetail', { requestId: request.id });
  await page.getByRole('button', { name: BUSINESS_NAME }).click();
  await page.getByRole('button', { name: '수락하고 결제' }).click();

  const firstCheckout = await openCheckout(page, /^결제하기/);
  await expect(firstCheckout.getByRole('heading')).toHaveText(BUSINESS_NAME);
  expect(await findSeriousViolations(firstCheckout)).toEqual([]);
  await firstCheckout.getByText('다른 결과 시험하기').click();
  await firstCheckout.getByRole('button', { name: '잔액 부족으로 거절' }).click({ noWaitAfter: true });
  await expect(page.getByText('잔액이나 한도가 부족해 거절됐어요.')).toBeVisible();

  const secondCheckout = await openCheckout(page, /^다시 결제하기/);
  await secondCheckout.getByRole('button', { name: '137,000원 결제하기' }).click({ noWaitAfter: true });

  await expect.poll(() => page.evaluate(() => window.bulbit.getRouteName())).toBe('JobDetail');
  expect(await controls.list({ collection: collections.payments })).toMatchObject([
    { status: 'failed' },
    { status: 'captured', job_id: request.id },
  ]);
});
