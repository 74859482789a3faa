import {
  addDays,
  cancelRequestContract,
  CATEGORIES,
  getSeoulDate,
  HOUR_MS,
  MINUTE_MS,
  paths,
  rejectProContract,
  suspendProContract,
} from '@bulbit/domain';

import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { createMaterial } from '../../dev/scenarios/material';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { acceptSampleQuote, createPaidJob, payForTarget } from '../../dev/scenarios/payment';
import { applyAsPro, createVerifiedPro } from '../../dev/scenarios/pro';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { controls, openRoute, openApp, test } from '../support/browser';
import { captureWithText, clickLast, pickPhoto, waitForText } from '../support/pageActions';
import { captureScreen, captureStates } from '../support/screenshots';
import { closeSheet, waitForToastEnd } from './overlays';

test.use({ geolocation: { latitude: 37.5556, longitude: 126.9104 }, permissions: ['geolocation'] });

const fill = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

async function submitDetailedRequest() {
  const customer = await controls.createUser('customer');
  const material = await createMaterial(controls);
  const today = getSeoulDate(await controls.getTime());
  return submitSampleRequest(controls, customer, {
    photo_keys: [await uploadSamplePhoto(controls, customer, 'request')],
    preferred_dates: [addDays(today, 3), addDays(today, 6)],
    materials: [{ material_id: material.id, quantity: 3, price_krw: material.price_krw }],
    note: '비 오는 날에만 차단기가 내려가요. 주차는 지하 1층에 하시면 됩니다.',
  });
}

function createAddress(code, lat, lng) {
  const district = { ...SAMPLE_ADDRESS.district, code };
  return { ...SAMPLE_ADDRESS, district, lat, lng };
}

test('onboarding', async ({ page }) => {
  test.slow();
  await openApp(page, await controls.createUser('pro'));
  const steps = {
    name: () => fill(page, '이름', '박정호'),
    'license-type': () => clickLast(page, /전기공사업 등록/, 'radio'),
    'license-number': () => fill(page, '등록·자격 번호', '서울-04821'),
    business: () => fill(page, '상호', '밝은전기'),
    'license-photo': () => pickPhoto(page, SAMPLE_PHOTOS.document),
    'id-photo': async () => {
      await captureScreen(page, 'pro-onboarding-id-photo-empty');
      await pickPhoto(page, SAMPLE_PHOTOS.document);
    },
    area: async () => {
      await clickLast(page, /현재 위치로 찾기/);
      await waitForText(page, '반경 (km)');
    },
    categories: () => clickLast(page, /조명/, 'checkbox'),
    introduction: () => fill(page, '소개', '마포에서 15년째 조명과 누전 수리를 하고 있습니다.'),
  };
  for (const [name, answerQuestion] of Object.entries(steps)) {
    await answerQuestion();
    await captureScreen(page, `pro-onboarding-${name}`);
    await clickLast(page, '다음');
  }
  await captureScreen(page, 'pro-onboarding-review');
  await clickLast(page, '닫기');
  await captureScreen(page, 'pro-feed-not-applied');
});

test('verification status', async ({ page }) => {
  const [pro, operator] = [await controls.createUser('pro'), await controls.createUser('operator')];
  const { submitted_at } = await applyAsPro(controls, pro);
  await openApp(page, pro);
  await captureWithText(page, 'pro-feed-pending', '서류를 확인하고 있어요');
  await clickLast(page, '인증 상태 보기');
  await captureScreen(page, 'pro-verification-pending');

  const reason = '등록증 사진이 흐려서 번호를 읽을 수 없어요. 밝은 곳에서 다시 찍어 주세요.';
  await controls.call(operator, rejectProContract, { pro_id: pro.id, submitted_at, reason });
  await captureWithText(page, 'pro-verification-rejected', reason);
  await clickLast(page, '고쳐서 다시 신청하기');
  await captureScreen(page, 'pro-onboarding-resubmission');
  await clickLast(page, '빠진 항목 채우기');
  await waitForText(page, '신분증을 찍어 주세요');
  await clickLast(page, '닫기');

  await createVerifiedPro(controls, { user: pro, operator });
  await captureWithText(page, 'pro-verification-verified', '인증이 끝났어요');
  await controls.call(operator, suspendProContract, {
    pro_id: pro.id,
    reason: '전기공사업 등록이 말소됐어요.',
  });
  await captureWithText(page, 'pro-verification-suspended', '정지 사유');
});

test('work profile', async ({ page }) => {
  await openApp(page, await createVerifiedPro(controls));
  await captureWithText(page, 'pro-feed-empty', '근처에 요청이 없어요');
  await openRoute(page, 'ProSettings');
  await captureWithText(page, 'pro-settings', '자격·상호 정보');
  await clickLast(page, /활동 지역/);
  await captureScreen(page, 'pro-settings-area');
  await clickLast(page, '뒤로');
  await clickLast(page, /작업 분야/);
  await captureWithText(page, 'pro-settings-categories', '하시는 작업을');
  await clickLast(page, '뒤로');
  await clickLast(page, /^소개/);
  await captureWithText(page, 'pro-settings-introduction', '경력이나');
});

test('feed', async ({ page }) => {
  const { pro, job, customer } = await createPaidJob(controls);
  await controls.write({ [paths.job(job.id)]: { visit_at: job.created_at + 48 * HOUR_MS } });
  await submitSampleRequest(controls, customer, {
    space_type: 'office',
    tasks: [{ category: 'breaker_panel', quantity: 2 }],
    address: createAddress('1156011000', 37.5219, 126.9245),
  });
  await controls.advanceClock(2 * HOUR_MS);
  await submitDetailedRequest();
  await controls.advanceClock(HOUR_MS);
  await submitSampleRequest(controls, customer, {
    space_type: 'shop',
    tasks: [
      { category: 'lighting', quantity: 12 },
      { category: 'outlet_switch', quantity: 3 },
    ],
    address: createAddress('1144012400', 37.5645, 126.9222),
  });
  await controls.advanceClock(4 * MINUTE_MS);
  await openApp(page, pro);
  await captureWithText(page, 'pro-feed', /연남동/);
  await clickLast(page, '10km 이내');
  await captureScreen(page, 'pro-feed-radius');
  await closeSheet(page);
  await clickLast(page, '내 분야 전체');
  await captureScreen(page, 'pro-feed-category');
});

test('request and editor', async ({ page }) => {
  const { pros } = await createQuotedRequest(controls);
  const request = await submitDetailedRequest();
  await openApp(page, pros[0]);
  await openRoute(page, 'ProRequest', { requestId: request.id });
  await captureWithText(page, 'pro-request', /자세한 주소/);
  await clickLast(page, '견적 쓰기');
  await captureWithText(page, 'pro-editor-empty', /지난번/);
  await clickLast(page, /지난번 조명/);
  await fill(page, '누전 점검, 자재비', '12000');
  await fill(page, '누전 점검, 인건비', '30000');
  await captureScreen(page, 'pro-editor');
  await fill(page, '조명 3개, 출장비', '35.5');
  await fill(page, '조명 3개, 자재비', '10000000');
  await fill(page, '조명 3개, 인건비', '10000001');
  await captureScreen(page, 'pro-editor-invalid');
});

test('a request with every task and a long note', async ({ page }) => {
  const pro = await createVerifiedPro(controls);
  await submitSampleRequest(controls, await controls.createUser('customer'), {
    tasks: CATEGORIES.map((category) => ({
      category,
      quantity: category === 'leakage_check' ? 1 : 99,
      detail: category === 'other' ? '욕실 환풍기 교체' : null,
    })),
    note: '건물 전체를 고치고 있어서 층마다 상태가 달라요. '.repeat(12),
  });
  await openApp(page, pro);
  await captureWithText(page, 'pro-feed-long', '조명 99개');
  await clickLast(page, /조명 99개/);
  await captureWithText(page, 'pro-request-long', /자세한 주소/);
  await clickLast(page, '견적 쓰기');
  await clickLast(page, /아파트/);
  await captureScreen(page, 'pro-editor-long');
});

test('closed request', async ({ page }) => {
  const customer = await controls.createUser('customer');
  const request = await submitSampleRequest(controls, customer);
  await controls.call(customer, cancelRequestContract, { request_id: request.id });
  await openApp(page, await createVerifiedPro(controls));
  await openRoute(page, 'ProRequest', { requestId: request.id });
  await captureWithText(page, 'pro-request-closed', '다른 요청 보기');
});

test('own quote', async ({ page }) => {
  const { pros, quotes } = await createQuotedRequest(controls);
  await openApp(page, pros[0]);
  await openRoute(page, 'ProQuote', { quoteId: quotes[0].id });
  await captureWithText(page, 'pro-quote-sent', '견적 고치기');
  await clickLast(page, '견적 고치기');
  await captureWithText(page, 'pro-editor-replacement', '먼저 보낸 견적은');
  await clickLast(page, '뒤로');
  await clickLast(page, '견적 철회');
  await captureWithText(page, 'pro-quote-withdraw-sheet', '견적을 철회할까요?');
  await clickLast(page, '철회하기');
  await waitForToastEnd(page, '견적을 철회했어요');
  await captureWithText(page, 'pro-quote-withdrawn', '새 견적 보내기');
  await clickLast(page, /조명 3개/);
  await captureWithText(page, 'pro-request-quoted', /자세한 주소/);
});

test('a chosen and a declined quote', async ({ page }) => {
  const { customer, pros, request, quotes } = await createQuotedRequest(controls, { quoteCount: 2 });
  await acceptSampleQuote(controls, customer, quotes[0]);
  await openApp(page, pros[0]);
  await openRoute(page, 'ProQuote', { quoteId: quotes[0].id });
  await captureWithText(page, 'pro-quote-accepted', '수락됨');
  await payForTarget(controls, customer, { kind: 'request', id: request.id });
  await captureWithText(page, 'pro-quote-paid', '작업 보기');
  await openApp(page, pros[1]);
  await openRoute(page, 'ProQuote', { quoteId: quotes[1].id });
  await captureWithText(page, 'pro-quote-declined', '선택 안 됨');
});

test('verification queue', async ({ page }) => {
  const operator = await controls.createUser('operator');
  await openApp(page, operator);
  await captureWithText(page, 'pro-queue-empty', '기다리는 신청이 없어요');
  for (const overrides of [
    { business_name: '한빛전기공사' },
    {
      business_name: '우리동네 조명 콘센트 누전 수리 전문 대성종합전기설비',
      license_type: 'individual',
      categories: ['lighting'],
    },
    { business_name: '새빛조명', categories: ['lighting', 'outlet_switch'] },
  ]) {
    await applyAsPro(controls, await controls.createUser('pro'), overrides);
    await controls.advanceClock(9 * HOUR_MS);
  }
  await openApp(page, operator);
  await captureWithText(page, 'pro-queue', '새빛조명');
  await clickLast(page, /한빛전기공사/);
  await captureWithText(page, 'pro-queue-detail', '신분증 사진');
  await clickLast(page, '반려');
  await clickLast(page, '사진이 흐려서 읽을 수 없어요');
  await captureScreen(page, 'pro-queue-reject');
  await closeSheet(page);
  await clickLast(page, '승인');
  await captureWithText(page, 'pro-queue-approve', '승인할까요?');
  await clickLast(page, '승인하기');
  await waitForToastEnd(page, '승인했어요');
  await clickLast(page, '인증 완료', 'radio');
  await captureWithText(page, 'pro-queue-verified', '한빛전기공사');
  await clickLast(page, /한빛전기공사/);
  await captureWithText(page, 'pro-queue-detail-verified', '심사 후 삭제했어요');
});

const STATE_ROUTES = {
  feed: () => ['Tabs', { screen: 'Feed' }],
  onboarding: () => ['ProOnboarding'],
  verification: () => ['VerificationStatus'],
  settings: () => ['ProSettings'],
  'setting-editor': () => ['ProSettingEditor', { setting: 'area' }],
  request: (quote) => ['ProRequest', { requestId: quote.request_id }],
  editor: (quote) => ['QuoteEditor', { requestId: quote.request_id }],
  quote: (quote) => ['ProQuote', { quoteId: quote.id }],
  queue: () => ['Tabs', { screen: 'VerificationQueue' }],
  'queue-detail': (quote) => ['VerificationDetail', { proId: quote.pro_id }],
};

for (const [name, getRoute] of Object.entries(STATE_ROUTES)) {
  test(`read states of ${name}`, async ({ page }) => {
    const { pros, quotes } = await createQuotedRequest(controls);
    const user = name.startsWith('queue') ? await controls.createUser('operator') : pros[0];
    const [route, params] = getRoute(quotes[0]);
    await captureStates(page, `pro-${name}`, { user, route, params });
  });
}
