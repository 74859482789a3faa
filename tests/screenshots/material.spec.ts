import { paths } from '@bulbit/domain';

import { seedCatalog } from '../../dev/seed/catalog';
import { controls, openRoute, openApp, setNetworkMode, test } from '../support/browser';
import { createSampleDraft } from '../support/sampleDraft';
import { captureScreen, captureStates } from '../support/screenshots';
import { clickControl, resumeDraft } from '../support/wizardPage';

const getButton = (page, name) => page.getByRole('button', { name }).last();

async function createCatalog() {
  const operator = await controls.createUser('operator');
  const materials = await seedCatalog(controls, operator);
  await controls.write({
    [paths.material('room-light-60w')]: { stock: 3 },
    [paths.material('living-room-light-180w')]: { stock: 0, is_available: false },
    [paths.material('kitchen-light-50w')]: { active: false, is_available: false },
  });
  return { operator, materials };
}

test.use({ geolocation: { latitude: 37.55623, longitude: 126.9004 }, permissions: ['geolocation'] });

test('picker', async ({ page }) => {
  await createCatalog();
  await openApp(page, await controls.createUser('customer'));
  await openRoute(page, 'RequestWizard', { category: 'lighting' });
  await page.getByRole('radio', { name: /아파트/ }).click();
  await page.getByRole('checkbox', { name: /차단기·두꺼비집/ }).click();
  await getButton(page, /^다음/).click();
  await getButton(page, /늘리기/).click();
  await getButton(page, /늘리기/).click();
  await getButton(page, /^다음/).click();
  await page.getByRole('checkbox', { name: '차단기 교체' }).waitFor();
  await getButton(page, /^다음/).click();
  await getButton(page, /사진 없이/).click();
  await getButton(page, /현재 위치로 찾기/).click();
  await getButton(page, /^다음|맞아요/).click();
  await page
    .getByText(/아무 때나/)
    .first()
    .click();
  await page.getByRole('radio', { name: /직접 고를게요/ }).click();

  await page.getByRole('radio', { name: '담은 자재' }).click();
  await captureScreen(page, 'material-picker-no-picks');
  await page.getByRole('radio', { name: /^조명/ }).click();
  await getButton(page, 'LED 방등 50W (흰빛) 담기').click();
  await captureScreen(page, 'material-picker');
  await getButton(page, 'LED 방등 60W (아이보리빛) 담기').click();
  await captureScreen(page, 'material-picker-excess');
  await getButton(page, 'LED 방등 50W (흰빛) 자세히 보기').click();
  await captureScreen(page, 'material-picker-detail');
  await getButton(page, '목록으로').click();
  await page.getByRole('radio', { name: '담은 자재' }).click();
  await captureScreen(page, 'material-picker-picked');
  await setNetworkMode(page, 'offline');
  await page.getByRole('radio', { name: /^차단기/ }).click();
  await captureScreen(page, 'material-picker-advice-offline');
});

test('states of the picker', async ({ page }) => {
  await resumeDraft(page, await controls.createUser('customer'), createSampleDraft('materials'));
  for (const [state, mode, text] of [
    ['empty', 'online', '지금 고를 수 있는 자재가 없어요'],
    ['failed', 'failing', '불러오지 못했어요'],
    ['loading', 'stalled', '고른 작업에 맞는 자재'],
  ]) {
    await setNetworkMode(page, mode);
    await clickControl(page, /직접 고를게요/, 'radio');
    const sheet = page.getByRole('dialog');
    await sheet.getByText(text).waitFor();
    await captureScreen(page, `material-picker-${state}`);
    await clickControl(sheet, '닫기');
    await sheet.waitFor({ state: 'detached' });
  }
});

test('shop', async ({ page }) => {
  await createCatalog();
  await openApp(page, await controls.createUser('customer'));
  await openRoute(page, 'Tabs', { screen: 'Shop' });
  await getButton(page, 'LED 방등 50W (흰빛) 담기').click();
  await captureScreen(page, 'material-shop');
  await page.getByRole('radio', { name: '차단기' }).click();
  await page.getByText('누전차단기 20A', { exact: true }).waitFor();
  await page.getByLabel('자재 검색').fill('ㅋㅅㅌ');
  await page.getByText('벽 콘센트 2구').waitFor();
  await captureScreen(page, 'material-shop-search');
  await page.getByLabel('자재 검색').fill('냉장고');
  await page.getByText('찾는 자재가 없어요').waitFor();
  await captureScreen(page, 'material-shop-no-match');
  await openRoute(page, 'MaterialDetail', { materialId: 'dining-pendant-light' });
  await getButton(page, '장바구니에 담기').click();
  await captureScreen(page, 'material-detail');
  await openRoute(page, 'MaterialDetail', { materialId: 'living-room-light-180w' });
  await page.getByText('지금은 살 수 없는 자재예요.').waitFor();
  await captureScreen(page, 'material-detail-sold-out');
});

test('catalog', async ({ page }) => {
  const { operator } = await createCatalog();
  await openApp(page, operator);
  await openRoute(page, 'Tabs', { screen: 'Catalog' });
  await page.getByText('LED 주방등 50W').waitFor();
  await captureScreen(page, 'material-catalog');
  await page.getByRole('radio', { name: '차단기' }).click();
  await page.getByText('누전차단기 20A', { exact: true }).waitFor();
  await page.getByLabel('자재 검색').fill('콘센트');
  await page.getByText('벽 콘센트 2구').waitFor();
  await page.getByRole('radio', { name: '품절·중지' }).click();
  await page.getByText('LED 주방등 50W').click();
  await getButton(page, '재고 조정').waitFor();
  await captureScreen(page, 'material-editor');
  await getButton(page, '재고 조정').click();
  await page.getByLabel('수량', { exact: true }).fill('20');
  await captureScreen(page, 'material-editor-stock');
});

test('empty catalog', async ({ page }) => {
  await openApp(page, await controls.createUser('operator'));
  await openRoute(page, 'Tabs', { screen: 'Catalog' });
  await page.getByText('해당하는 자재가 없어요').waitFor();
  await captureScreen(page, 'material-catalog-empty');
  await getButton(page, '자재 등록').click();
  await getButton(page, '저장').click();
  await captureScreen(page, 'material-editor-errors');
  await openApp(page, await controls.createUser('customer'));
  await openRoute(page, 'Tabs', { screen: 'Shop' });
  await page.getByText('지금 살 수 있는 자재가 없어요').waitFor();
  await captureScreen(page, 'material-shop-empty');
});

for (const [name, role, route, params] of [
  ['material-shop', 'customer', 'Tabs', { screen: 'Shop' }],
  ['material-detail', 'customer', 'MaterialDetail', { materialId: 'room-light-50w' }],
  ['material-catalog', 'operator', 'Tabs', { screen: 'Catalog' }],
  ['material-editor', 'operator', 'MaterialEditor', { materialId: 'room-light-50w' }],
]) {
  test(`states of ${name}`, async ({ page }) => {
    await captureStates(page, name, { user: await controls.createUser(role), route, params });
  });
}
