import { randomUUID } from 'node:crypto';

import { paths } from '@bulbit/domain';

import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { controls, openRoute, openApp, setNetworkMode, test } from '../support/browser';
import { captureScreen, captureStates } from '../support/screenshots';

const CONFIRMED_QUESTIONS = ['space', 'tasks', 'lighting', 'leakage_check', 'photos'];

async function openWizardAt(page, question, customer) {
  const draft = {
    id: randomUUID(),
    symptomCodes: [],
    photoIds: [],
    address: null,
    preferredDates: null,
    materials: [],
    note: '',
    skipsAnswered: false,
    notices: [],
    spaceType: 'apartment',
    tasks: [
      { category: 'lighting', quantityText: '3', detailCodes: [], detail: '' },
      { category: 'leakage_check', quantityText: '1', detailCodes: [], detail: '' },
    ],
    confirmedQuestions: CONFIRMED_QUESTIONS.filter((confirmed) => confirmed !== question),
    question,
  };
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [`bulbit/${customer.id}/request-draft`, JSON.stringify({ state: { draft }, version: 1 })],
  );
  await openApp(page, customer);
  await openRoute(page, 'RequestWizard', { isResuming: true });
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

async function pickPhoto(page, buttonName, base64) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') });
}

async function searchAddress(page, text) {
  await page.getByLabel('주소 직접 쓰기').fill(text);
  await clickButton(page, '이 주소 찾기');
}

async function createCustomerWithAddresses() {
  const customer = await controls.createUser('customer');
  const shop = {
    ...SAMPLE_ADDRESS,
    district: {
      code: '4113565700',
      name: { ko: '성남시 분당구 백현동', en: 'Baekhyeon-dong, Bundang-gu, Seongnam-si' },
      short_name: { ko: '백현동', en: 'Baekhyeon-dong' },
    },
    street: '판교역로10번길 14-3 백현카페문화거리 푸른마을 상가주택',
    unit: '1층 안쪽 노란 간판 가게',
  };
  await controls.write({
    [paths.address(customer.id, 'home')]: { ...SAMPLE_ADDRESS, id: 'home', used_at: 2 },
    [paths.address(customer.id, 'shop')]: { ...shop, id: 'shop', used_at: 1 },
  });
  return customer;
}

test('photo field', async ({ page }) => {
  await openWizardAt(page, 'photos', await controls.createUser('customer'));
  await page.getByText('앨범에서 고르기').waitFor();
  await captureScreen(page, 'media-photos-empty');

  await pickPhoto(page, /바꿀 등/, SAMPLE_PHOTOS.ceiling);
  await page.getByText('올렸어요').waitFor();
  await setNetworkMode(page, 'failing');
  await pickPhoto(page, '앨범에서 고르기', SAMPLE_PHOTOS.breakers);
  await page.getByText('다시 올리기').waitFor();
  await setNetworkMode(page, 'stalled');
  await pickPhoto(page, '앨범에서 고르기', SAMPLE_PHOTOS.outlet);
  await page.getByText('올리는 중').waitFor();
  await captureScreen(page, 'media-photos-uploading');

  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'media-photos-offline');
});

test('photo viewer', async ({ page }) => {
  const customer = await controls.createUser('customer');
  const photoKeys = [];
  for (const base64 of [SAMPLE_PHOTOS.breakers, SAMPLE_PHOTOS.ceiling]) {
    photoKeys.push(await uploadSamplePhoto(controls, customer, 'request', base64));
  }
  const request = await submitSampleRequest(controls, customer, { photo_keys: photoKeys });
  await openApp(page, customer);
  await openRoute(page, 'RequestDetail', { requestId: request.id });

  await clickButton(page, /1\/2/);
  await page.getByRole('dialog').locator('img').waitFor();
  await captureScreen(page, 'media-viewer');
  await clickButton(page, '확대');
  await captureScreen(page, 'media-viewer-zoomed');

  await setNetworkMode(page, 'failing');
  await clickButton(page, '다음 사진');
  await page.getByText('사진을 불러오지 못했어요').waitFor();
  await captureScreen(page, 'media-viewer-failed');
});

test('address by GPS', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openWizardAt(page, 'address', await controls.createUser('customer'));
  await page.getByText('현재 위치로 찾기').waitFor();
  await captureScreen(page, 'location-picker-start');

  await clickButton(page, /현재 위치로 찾기/);
  await page.getByText(/위치 권한이 없어도/).waitFor();
  await captureScreen(page, 'location-picker-denied');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.5543, longitude: 126.9051, accuracy: 20 });
  await clickButton(page, /현재 위치로 찾기/);
  await page.getByText('현재 위치로 찾았어요').waitFor();
  await captureScreen(page, 'location-picker-gps');
});

test('address when GPS is slow', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await openWizardAt(page, 'address', await createCustomerWithAddresses());
  await page.getByText('마포구 망원동').waitFor();
  await clickButton(page, /현재 위치로 찾기/);
  await captureScreen(page, 'location-picker-saved-locating');
  await page.getByText(/10초 동안/).waitFor();
  await captureScreen(page, 'location-picker-timeout');
});

test('address by typing', async ({ page }) => {
  await openWizardAt(page, 'address', await controls.createUser('customer'));
  await page.getByLabel('주소 직접 쓰기').fill('망원');
  await page.getByText('서울특별시 마포구 망원동').waitFor();
  await captureScreen(page, 'location-picker-suggestions');

  await searchAddress(page, '중구');
  await page.getByText('이 중에 어디인가요?').waitFor();
  await captureScreen(page, 'location-picker-choices');

  await searchAddress(page, '서울 마포구 망원로 54 101동 502호');
  await page.getByText('마포구 어느 동네인가요?').waitFor();
  await captureScreen(page, 'location-picker-neighborhood');

  await clickButton(page, '망원1동');
  await page.getByText('대략적인 위치예요').waitFor();
  await captureScreen(page, 'location-picker-typed');
});

test('address without a match', async ({ page }) => {
  await openWizardAt(page, 'address', await controls.createUser('customer'));
  await setNetworkMode(page, 'offline');
  await page.getByLabel('주소 직접 쓰기').fill('우리 집 앞');
  await captureScreen(page, 'location-picker-offline');

  await setNetworkMode(page, 'online');
  await page.getByText(/주소를 찾지 못했어요/).waitFor();
  await captureScreen(page, 'location-picker-no-match');

  await clickButton(page, '목록에서 고르기');
  await page.getByRole('button', { name: /^서울/ }).waitFor();
  await captureScreen(page, 'location-provinces');
  await clickButton(page, /^서울/);
  await page.getByRole('button', { name: '마포구' }).waitFor();
  await captureScreen(page, 'location-districts');
});

test('saved addresses', async ({ page }) => {
  await openApp(page, await createCustomerWithAddresses());
  await openRoute(page, 'SavedAddresses');
  await page.getByText('마포구 망원동').waitFor();
  await captureScreen(page, 'location-saved-list');

  await clickButton(page, /망원동.*삭제/);
  await captureScreen(page, 'location-saved-delete');
  await page.getByRole('dialog').getByRole('button', { name: '닫기' }).click();

  await clickButton(page, /망원동.*수정/);
  await page.getByLabel('동·호수').waitFor();
  await captureScreen(page, 'location-saved-edit');
});

test('states of the saved list', async ({ page }) => {
  const user = await controls.createUser('customer');
  await captureStates(page, 'location-saved', { user, route: 'SavedAddresses' });
  await page.getByText('저장한 주소가 없어요').waitFor();
  await captureScreen(page, 'location-saved-empty');
  await clickButton(page, '주소 추가');
  await captureScreen(page, 'location-saved-add');
});
