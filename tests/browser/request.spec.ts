import { collections, paths } from '@bulbit/domain';

import { createMaterial } from '../../dev/scenarios/material';
import { createPaidJob } from '../../dev/scenarios/payment';
import { createQuotedRequest } from '../../dev/scenarios/quote';
import { controls, expect, openRoute, openApp, test } from '../support/browser';
import { createSampleDraft } from '../support/sampleDraft';
import { clickControl, findControl, resumeDraft } from '../support/wizardPage';

const SMALL_SCREEN = { width: 320, height: 568 };

test.use({ geolocation: { latitude: 37.5556, longitude: 126.9056 }, permissions: ['geolocation'] });

async function signUpAsCustomer(page) {
  await openApp(page);
  await clickControl(page, '시작하기');
  await page.getByLabel('휴대폰 번호 또는 이메일').fill('010-2345-6789');
  await clickControl(page, '인증번호 받기');
  await findControl(page, '인증번호 6자리', 'textbox').waitFor();
  await findControl(page, '인증번호 6자리', 'textbox').fill((await controls.listCodes()).at(-1).code);
  await clickControl(page, /^고객/, 'radio');
  await clickControl(page, '다음');
  await findControl(page, '이름', 'textbox').fill('김서연');
  await clickControl(page, '다음');
  await clickControl(page, '모두 동의해요', 'checkbox');
  await clickControl(page, '동의하고 시작하기');
}

test('acceptance checks 1 to 3: a new user signs in, sees only suitable materials and submits for free', async ({
  page,
}) => {
  await createMaterial(controls);
  await createMaterial(controls, {
    category: 'outlet_switch',
    name: { ko: '2구 콘센트', en: 'Double outlet' },
  });
  await signUpAsCustomer(page);

  await test.step('check 1: the empty account', async () => {
    await expect(page.getByText('아직 요청이 없어요. 물어보는 건 무료예요.')).toBeVisible();
    await clickControl(page, '새 견적 요청');
  });

  await test.step('check 3: the material filter', async () => {
    await clickControl(page, /^아파트/, 'radio');
    await clickControl(page, /^콘센트·스위치/, 'checkbox');
    await clickControl(page, /^다음/);
    await clickControl(page, '다음');
    await clickControl(page, '사진 없이 다음');
    await page.getByLabel('주소 직접 쓰기').fill('서울 마포구 망원동');
    await clickControl(page, '이 주소 찾기');
    await clickControl(page, '다음');
    await clickControl(page, /아무 때나/, 'radio');
    await clickControl(page, /직접 고를게요/, 'radio');
    await expect(page.getByText('2구 콘센트')).toBeVisible();
    await expect(page.getByText('LED 방등 50W')).toHaveCount(0);
    await clickControl(page, '자재 없이 다음');
  });

  await test.step('check 2: the submission', async () => {
    await clickControl(page, '작업 바꾸기');
    for (const task of [/^콘센트·스위치/, /^전등·조명/, /^누전·고장/])
      await clickControl(page, task, 'checkbox');
    await clickControl(page, /^다음/);
    await clickControl(page, '수량 늘리기');
    await clickControl(page, '다음');
    await clickControl(page, '다음');
    await clickControl(page, '무료로 견적 받기');

    await expect(findControl(page, '견적을 기다리고 있어요', 'heading')).toBeVisible();
    expect(await controls.list({ collection: collections.requests })).toMatchObject([
      { status: 'open', tasks: [{ category: 'lighting', quantity: 2 }, { category: 'leakage_check' }] },
    ]);
    expect(await controls.list({ collection: collections.payments })).toEqual([]);
  });
});

test('each new question takes the focus', async ({ page }) => {
  await resumeDraft(page, await controls.createUser('customer'), createSampleDraft('tasks'));
  await clickControl(page, /^다음/);
  await expect(findControl(page, '등은 몇 개인가요?', 'heading')).toBeFocused();
  await clickControl(page, '뒤로');
  await expect(findControl(page, '어떤 일이 필요하세요?', 'heading')).toBeFocused();
});

/** Composes 차단 through the browser's IME, and runs `interrupt` after each keystroke. */
async function expectStableComposition(page, input, interrupt) {
  const session = await page.context().newCDPSession(page);
  const element = await input.elementHandle();
  await input.click();
  for (const [index, text] of ['ㅊ', '차', '찯', '차다', '차단'].entries()) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await interrupt(index);
    await expect(input).toHaveValue(text);
  }
  expect(await element.evaluate((node) => node === document.activeElement)).toBe(true);
}

test('failure case 4: Hangul composes in the note while the draft saves', async ({ page }) => {
  await resumeDraft(page, await controls.createUser('customer'), createSampleDraft());
  await expectStableComposition(page, page.getByLabel('기사님께 남길 말'), async () => {});
});

test('failure case 4: Hangul composes inside a bottom sheet while snapshots arrive', async ({ page }) => {
  const { customer, job } = await createPaidJob(controls);
  await openApp(page, customer);
  await openRoute(page, 'JobDetail', { jobId: job.id });
  await clickControl(page, '더 보기');
  await clickControl(page, /작업 취소하기/);
  await expectStableComposition(page, page.getByLabel(/취소 이유/), async (index) => {
    await controls.write({ [paths.job(job.id)]: { quote_krw: 101 + index } });
    await page.getByText(`결제한 ${101 + index}원을`).waitFor();
  });
});

test.describe('200% text on 320 × 568', () => {
  test.use({ viewport: SMALL_SCREEN });

  const enlargeText = (page) => page.evaluate(() => window.bulbit.setPreferences({ textSize: 'largest' }));

  async function clickFullyVisibleControl(page, name, role) {
    const control = findControl(page, name, role);
    await control.scrollIntoViewIfNeeded();
    await expect(control).toBeInViewport({ ratio: 0.98 });
    await control.click();
  }

  /** Expects the element's text on one line, unclipped and inside the screen. */
  async function expectUnclippedText(locator) {
    await locator.scrollIntoViewIfNeeded();
    await expect(locator).toBeInViewport({ ratio: 0.98 });
    const shape = await locator.evaluate((element) => ({
      lineCount: Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
      isClipped: element.scrollWidth > element.clientWidth,
    }));
    expect(shape).toEqual({ lineCount: 1, isClipped: false });
  }

  test('failure case 15: every step scrolls to its button, and 차단기·두꺼비집 is whole', async ({
    page,
  }) => {
    await openApp(page, await controls.createUser('customer'));
    await enlargeText(page);
    await clickFullyVisibleControl(page, '새 견적 요청');
    await clickFullyVisibleControl(page, '그 밖의 곳', 'radio');
    await expectUnclippedText(page.getByText('차단기·두꺼비집'));
    await clickFullyVisibleControl(page, /^차단기·두꺼비집/, 'checkbox');
    await clickFullyVisibleControl(page, '다음');
    await clickFullyVisibleControl(page, '잘 모르겠어요', 'checkbox');
    await clickFullyVisibleControl(page, '다음');
    await clickFullyVisibleControl(page, '사진 없이 다음');
    await clickFullyVisibleControl(page, /현재 위치로 찾기/);
    await clickFullyVisibleControl(page, '다음');
    await clickFullyVisibleControl(page, /아무 때나/, 'radio');
    await clickFullyVisibleControl(page, /기사님께 맡길게요/, 'radio');
    await clickFullyVisibleControl(page, '무료로 견적 받기');
    await expect(findControl(page, '견적을 기다리고 있어요', 'heading')).toBeVisible();
  });

  test('failure case 15: 10,000,000원 is whole on Home', async ({ page }) => {
    const { customer, request } = await createQuotedRequest(controls);
    await controls.write({ [paths.request(request.id)]: { lowest_quote_krw: 10_000_000 } });
    await openApp(page, customer);
    await enlargeText(page);
    await expectUnclippedText(findControl(page, '10,000,000원', 'img'));
  });
});
