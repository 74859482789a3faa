import { addDays, cancelOrderContract, MINUTE_MS, paths, withdrawQuoteContract } from '@bulbit/domain';

import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createMaterial } from '../../dev/scenarios/material';
import { placeSampleOrder } from '../../dev/scenarios/order';
import { acceptSampleQuote, createAcceptedRequest, payForTarget } from '../../dev/scenarios/payment';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { controls, openRoute, openApp, setNetworkMode, test } from '../support/browser';
import { captureWithText } from '../support/pageActions';
import { captureScreen, captureStates } from '../support/screenshots';
import { closeSheet } from './overlays';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function createPicks() {
  const material = await createMaterial(controls);
  return { material, materials: [{ material_id: material.id, quantity: 2, price_krw: material.price_krw }] };
}

test('quote list and comparison', async ({ page }) => {
  const { customer, request, quotes } = await createQuotedRequest(controls, { quoteCount: 3 });
  await controls.write({
    [paths.quote(quotes[0].id)]: { pro: { rating_avg: 4.9, rating_count: 128 } },
    [paths.quote(quotes[1].id)]: {
      pro: { rating_avg: 4.8, rating_count: 64 },
      earliest_visit: addDays(quotes[1].earliest_visit, -2),
    },
  });
  await openApp(page, customer);
  await openRoute(page, 'RequestDetail', { requestId: request.id });
  await captureWithText(page, 'quote-list', '최저가');
  await clickButton(page, '나란히 비교하기');
  await captureWithText(page, 'quote-comparison', '방문일');
  await openRoute(page, 'QuoteComparison', { requestId: 'missing' });
  await captureWithText(page, 'quote-comparison-empty', '비교할 견적이 없어요');
});

test('long quotes', async ({ page }) => {
  const { customer, request, quotes } = await createQuotedRequest(controls, { quoteCount: 5 });
  const amounts = { travel_krw: 10_000_000, material_krw: 10_000_000, labor_krw: 10_000_000 };
  await controls.write({
    [paths.quote(quotes[0].id)]: {
      lines: quotes[0].lines.map((line) => ({ ...line, ...amounts })),
      total_krw: 60_000_000,
      pro: {
        business_name: '주식회사 대한민국 종합 전기조명 설비공사 서울 마포 본점',
        rating_avg: 5,
        rating_count: 1280,
      },
    },
  });
  await openApp(page, customer);
  await openRoute(page, 'RequestDetail', { requestId: request.id });
  await page.getByRole('radio', { name: '높은 평점' }).click();
  await captureScreen(page, 'quote-list-long');
  await clickButton(page, '나란히 비교하기');
  await page.getByRole('radio', { name: '높은 평점' }).click();
  await captureScreen(page, 'quote-comparison-long');
  await openRoute(page, 'QuoteDetail', { quoteId: quotes[0].id });
  await captureWithText(page, 'quote-detail-long', '소계');
});

test('quote detail and acceptance', async ({ page }) => {
  const { material, materials } = await createPicks();
  const address = { ...SAMPLE_ADDRESS, unit: '' };
  const { customer, request, quotes, pros } = await createQuotedRequest(controls, {
    request: { materials, address },
  });
  await controls.write({
    [paths.requestContact(request.id)]: { phone: null },
    [paths.material(material.id)]: { stock: 0 },
  });
  await openApp(page, customer);
  await openRoute(page, 'QuoteDetail', { quoteId: quotes[0].id });
  await captureWithText(page, 'quote-detail', '밝은전기');

  await clickButton(page, '수락하고 결제');
  await page.getByLabel('동·호수').fill('101동 502호');
  await clickButton(page, '저장하고 결제');
  await captureWithText(page, 'quote-detail-contact', '010으로 시작하는');
  await page.getByLabel('휴대전화 번호').fill('01012345678');
  await clickButton(page, '저장하고 결제');
  await captureWithText(page, 'quote-detail-sold-out', '재고가 부족해요');
  await clickButton(page, '닫기');

  await controls.call(pros[0], withdrawQuoteContract, { quote_id: quotes[0].id });
  await captureWithText(page, 'quote-detail-withdrawn', '철회한 견적');
});

test('quotes after an acceptance', async ({ page }) => {
  const { customer, quotes } = await createQuotedRequest(controls, { quoteCount: 2 });
  await acceptSampleQuote(controls, customer, quotes[0]);
  await openApp(page, customer);
  await openRoute(page, 'QuoteDetail', { quoteId: quotes[0].id });
  await captureWithText(page, 'quote-detail-accepted', '결제를 기다리고 있어요');
  await openRoute(page, 'QuoteDetail', { quoteId: quotes[1].id });
  await captureWithText(page, 'quote-detail-other-accepted', '다른 견적을 수락했어요');
});

test('payment of a request', async ({ page }) => {
  const { materials } = await createPicks();
  const { customer, target } = await createAcceptedRequest(controls, { request: { materials } });
  await openApp(page, customer);
  await openRoute(page, 'Payment', { target });
  await captureWithText(page, 'payment-ready', '남은 결제 시간');
  await clickButton(page, '수락 취소하기');
  await captureWithText(page, 'payment-undo-sheet', '수락을 취소할까요?');
  await closeSheet(page);

  const [popup] = await Promise.all([page.waitForEvent('popup'), clickButton(page, /^결제하기/)]);
  await popup.getByText('다른 결과 시험하기').waitFor();
  await popup.close();
  await captureWithText(page, 'payment-unfinished', '결제가 아직 끝나지 않았어요');

  await payForTarget(controls, customer, target, 'decline');
  await captureWithText(page, 'payment-declined', '결제되지 않았어요');
  await setNetworkMode(page, 'offline');
  await captureWithText(page, 'payment-disabled', '인터넷에 연결되어야');
  await setNetworkMode(page, 'online');
  await payForTarget(controls, customer, target, 'late_capture');
  await captureWithText(page, 'payment-checking', '결제를 확인하고 있어요');

  await controls.advanceClock(40 * MINUTE_MS);
  await controls.runSweeps();
  await captureWithText(page, 'payment-closed', '환불 완료');
});

test('checkout page and success', async ({ page }) => {
  const customer = await controls.createUser('customer');
  const order = await placeSampleOrder(controls, customer, [await createMaterial(controls)]);
  await openApp(page, customer);
  await openRoute(page, 'Payment', { target: { kind: 'order', id: order.id } });
  await captureWithText(page, 'payment-order', '남은 결제 시간');

  const [popup] = await Promise.all([page.waitForEvent('popup'), clickButton(page, /^결제하기/)]);
  await popup.getByText('다른 결과 시험하기').click();
  await popup.evaluate(() => document.fonts.ready);
  await popup.screenshot({ path: 'screenshots/payment-checkout.png', fullPage: true });
  await popup.getByRole('button', { name: '25,000원 결제하기' }).click({ noWaitAfter: true });
  // The success screen leaves by itself, so there is time for one view only.
  await page.getByText('결제가 끝났어요').waitFor();
  await page.waitForTimeout(400);
  await page.screenshot({ path: 'screenshots/payment-success.png' });
});

test('failed refunds', async ({ page }) => {
  await openApp(page, await controls.createUser('operator'));
  await openRoute(page, 'FailedRefunds');
  await captureWithText(page, 'payment-refunds-empty', '실패한 환불이 없어요');

  const customer = await controls.createUser('customer');
  const order = await placeSampleOrder(controls, customer, [await createMaterial(controls)]);
  await payForTarget(controls, customer, { kind: 'order', id: order.id }, 'refund_failure');
  await controls.call(customer, cancelOrderContract, { order_id: order.id });
  await captureWithText(page, 'payment-refunds', customer.display_name);
});

test('loading, failed and offline states of the customer', async ({ page }) => {
  const { customer: user, request, quotes } = await createQuotedRequest(controls);
  await acceptSampleQuote(controls, user, quotes[0]);
  await captureStates(page, 'quote-detail', {
    user,
    route: 'QuoteDetail',
    params: { quoteId: quotes[0].id },
  });
  await captureStates(page, 'quote-comparison', {
    user,
    route: 'QuoteComparison',
    params: { requestId: request.id },
  });
  await captureStates(page, 'payment', {
    user,
    route: 'Payment',
    params: { target: { kind: 'request', id: request.id } },
  });
});

test('loading, failed and offline states of the operator', async ({ page }) => {
  await captureStates(page, 'payment-refunds', {
    user: await controls.createUser('operator'),
    route: 'FailedRefunds',
  });
});
