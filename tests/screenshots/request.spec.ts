import {
  addDays,
  cancelRequestContract,
  CATEGORIES,
  DURATIONS_MS,
  getSeoulDate,
  getTaskDetailCodes,
  paths,
} from '@bulbit/domain';
import { union } from 'es-toolkit';

import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { advanceJob } from '../../dev/scenarios/job';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { acceptSampleQuote, createPaidJob } from '../../dev/scenarios/payment';
import { createQuotedRequest, sendSampleQuote } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { seedCatalog } from '../../dev/seed/catalog';
import { controls, expect, openRoute, openApp, setNetworkMode, test } from '../support/browser';
import { captureScreen, captureStates, captureTransient } from '../support/screenshots';
import { clickControl, resumeDraft } from '../support/wizardPage';
import { createSampleDraft } from '../support/sampleDraft';

test.use({ geolocation: { latitude: 37.5556, longitude: 126.9056 }, permissions: ['geolocation'] });

const LONG_NOTE = '현관 앞 센서등도 가끔 꺼져요. 지하 주차장은 높이 2.1m까지만 들어와요. '.repeat(4);

const createCustomer = () => controls.createUser('customer');
const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

test('empty Home, space, tasks and symptoms', async ({ page }) => {
  await openApp(page, await createCustomer());
  await page.getByText('아직 요청이 없어요').waitFor();
  await captureScreen(page, 'request-home-empty');

  await clickControl(page, '새 견적 요청');
  await waitForHeading(page, '어디에 필요하세요?');
  await captureScreen(page, 'request-wizard-space');

  await clickControl(page, /아파트/, 'radio');
  await clickControl(page, /전등·조명/, 'checkbox');
  await clickControl(page, /누전·고장/, 'checkbox');
  await captureScreen(page, 'request-wizard-tasks');

  await clickControl(page, /증상으로/);
  await clickControl(page, '올려도 바로 내려가요', 'checkbox');
  await captureScreen(page, 'request-wizard-symptoms');

  await clickControl(page, /연기나 불꽃/, 'checkbox');
  await clickControl(page, '누전 점검 고르기');
  await captureScreen(page, 'request-wizard-tasks-advice');
});

test('quantities and photos', async ({ page }) => {
  await resumeDraft(page, await createCustomer(), createSampleDraft('tasks'));
  await clickControl(page, /누전·고장/, 'checkbox');
  await clickControl(page, /그 밖의 전기 일/, 'checkbox');
  await clickControl(page, /^다음/);
  await clickControl(page, '있던 자리에 교체', 'checkbox');
  await captureScreen(page, 'request-wizard-quantity');

  await clickControl(page, '다음');
  await clickControl(page, '비 올 때', 'checkbox');
  await captureScreen(page, 'request-wizard-leakage');

  await clickControl(page, '다음');
  await page.getByLabel('수량', { exact: true }).fill('120');
  await captureScreen(page, 'request-wizard-quantity-invalid');

  await page.getByLabel('수량', { exact: true }).fill('12');
  await clickControl(page, '다음');
  const fileChooser = page.waitForEvent('filechooser');
  await clickControl(page, '앨범에서 고르기');
  await (
    await fileChooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(SAMPLE_PHOTOS.ceiling, 'base64') });
  await page.getByText('올렸어요').waitFor();
  await captureScreen(page, 'request-wizard-photos');
});

test('address, dates and materials', async ({ page }) => {
  await resumeDraft(
    page,
    await createCustomer(),
    createSampleDraft('address', { address: null, preferredDates: null }),
  );
  await captureScreen(page, 'request-wizard-address');

  await clickControl(page, /현재 위치로 찾기/);
  await clickControl(page, '다음');
  await page.getByRole('checkbox').nth(3).click();
  await page.getByRole('checkbox').nth(6).click();
  await captureScreen(page, 'request-wizard-dates');

  await clickControl(page, /^다음/);
  await waitForHeading(page, '자재는 어떻게 할까요?');
  await captureScreen(page, 'request-wizard-materials');
});

test('picked materials and review', async ({ page }) => {
  await seedCatalog(controls, await controls.createUser('operator'));
  const today = getSeoulDate(await controls.getTime());
  const draft = createSampleDraft('materials', { preferredDates: [addDays(today, 3), addDays(today, 6)] });
  await resumeDraft(page, await createCustomer(), draft);
  await clickControl(page, /직접 고를게요/, 'radio');
  await page.getByRole('button', { name: /담기$/ }).first().click();
  await clickControl(page, /담고 다음/);
  await waitForHeading(page, '이대로 보낼까요?');
  await captureScreen(page, 'request-wizard-review');

  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'request-wizard-review-offline');

  await setNetworkMode(page, 'online');
  await clickControl(page, '자재 바꾸기');
  await captureScreen(page, 'request-wizard-materials-picked');

  await clickControl(page, '닫기');
  await captureScreen(page, 'request-home-draft');

  await clickControl(page, '지우기');
  await captureScreen(page, 'request-home-discard');

  await clickControl(page, '돌아가기');
  await clickControl(page, '콘센트');
  await waitForHeading(page, '쓰던 요청이 있어요');
  await captureScreen(page, 'request-wizard-conflict');
});

test('the longest request, from a failed submission to its expiry', async ({ page }) => {
  const tasks = CATEGORIES.map((category) => ({
    category,
    quantityText: category === 'leakage_check' ? '1' : '99',
    detailCodes: getTaskDetailCodes(category).slice(0, 4),
    detail: category === 'other' ? LONG_NOTE : '',
  }));
  const draft = createSampleDraft('review', { tasks, note: LONG_NOTE });
  await resumeDraft(page, await createCustomer(), {
    ...draft,
    confirmedQuestions: union(draft.confirmedQuestions, CATEGORIES),
  });
  await setNetworkMode(page, 'failing');
  await clickControl(page, '무료로 견적 받기');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'request-wizard-review-long-failed');

  await setNetworkMode(page, 'online');
  await clickControl(page, '무료로 견적 받기');
  await waitForHeading(page, '견적을 기다리고 있어요');
  await captureScreen(page, 'request-detail-long');

  await controls.advanceClock(DURATIONS_MS.requestLifetime);
  await openApp(page);
  await page.getByText('기간 끝남').waitFor();
  await captureScreen(page, 'request-home-long');
  await openRoute(page, 'RequestDetail', { requestId: draft.id });
  await waitForHeading(page, '요청 기간이 끝났어요');
  await captureScreen(page, 'request-detail-expired');

  await openRoute(page, 'RequestDetail', { requestId: 'missing' });
  await page.getByText('찾을 수 없어요').waitFor();
  await captureScreen(page, 'request-detail-missing');
});

test('a removed past date, a later date and the confirmation', async ({ page }) => {
  const yesterday = addDays(getSeoulDate(await controls.getTime()), -1);
  await resumeDraft(
    page,
    await createCustomer(),
    createSampleDraft('dates', { preferredDates: [yesterday] }),
  );
  await page.getByText('지난 날짜는 뺐어요.').waitFor();
  await captureScreen(page, 'request-wizard-dates-removed');

  await clickControl(page, '다른 날짜 고르기');
  await captureScreen(page, 'request-wizard-dates-later');

  await resumeDraft(page, await createCustomer(), createSampleDraft('review'));
  await clickControl(page, '무료로 견적 받기');
  await page.getByText('요청을 보냈어요').first().waitFor();
  await captureTransient(page, 'request-wizard-submitted');
});

test('Home with requests, and a quoted request', async ({ page }) => {
  const { customer, pros, request } = await createQuotedRequest(controls, { quoteCount: 3 });
  const closed = await submitSampleRequest(controls, customer, {
    tasks: [{ category: 'outlet_switch', quantity: 2 }],
  });
  await controls.call(customer, cancelRequestContract, { request_id: closed.id });
  const unpaid = await submitSampleRequest(controls, customer, {
    space_type: 'shop',
    tasks: [{ category: 'breaker_panel', quantity: 1 }],
  });
  await acceptSampleQuote(controls, customer, await sendSampleQuote(controls, pros[0], unpaid));
  await controls.write({ [paths.request(request.id)]: { created_at: await controls.getTime() } });
  await openApp(page, customer);
  await expect(page.getByText('견적 비교하기')).toBeVisible();
  await captureScreen(page, 'request-home');

  await openRoute(page, 'RequestDetail', { requestId: request.id });
  await page.getByText('한빛전기공사').waitFor();
  await captureScreen(page, 'request-detail-quoted');

  await openRoute(page, 'RequestDetail', { requestId: unpaid.id });
  await waitForHeading(page, '결제만 남았어요');
  await captureScreen(page, 'request-detail-accepted');
});

test('an open request and its cancellation', async ({ page }) => {
  const customer = await createCustomer();
  const request = await submitSampleRequest(controls, customer, {
    symptom_codes: ['power_trips', 'light_flickers'],
    photo_keys: [await uploadSamplePhoto(controls, customer, 'request')],
    note: '평일에는 오후 2시 뒤에 집에 있어요. 강아지가 있으니 오시기 전에 010-1234-5678로 전화 주세요.',
  });
  await openApp(page, customer);
  await openRoute(page, 'RequestDetail', { requestId: request.id });
  await page.getByText(/502호/).waitFor();
  await captureScreen(page, 'request-detail-open');

  await clickControl(page, '요청 취소하기');
  await captureScreen(page, 'request-detail-cancel');

  await clickControl(page, '네, 취소할게요');
  await waitForHeading(page, '요청을 취소했어요');
  await captureScreen(page, 'request-detail-cancelled');
});

test('a paid and a completed request', async ({ page }) => {
  const paid = await createPaidJob(controls);
  await openApp(page, paid.customer);
  await openRoute(page, 'RequestDetail', { requestId: paid.request.id });
  await waitForHeading(page, '작업이 확정됐어요');
  await captureScreen(page, 'request-detail-paid');

  await advanceJob(controls, paid, 'completed');
  await waitForHeading(page, '작업을 마쳤어요');
  await page.getByText('작업 내역 보기').waitFor();
  await captureScreen(page, 'request-detail-completed');
});

test('loading, failed and offline states', async ({ page }) => {
  const user = await createCustomer();
  const { id } = await submitSampleRequest(controls, user);
  await captureStates(page, 'request-home', { user, route: 'Tabs', params: { screen: 'Home' } });
  await captureStates(page, 'request-detail', { user, route: 'RequestDetail', params: { requestId: id } });
});
