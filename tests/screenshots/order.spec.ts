import { cancelOrderAsOperatorContract, HOUR_MS, paths, shipOrderContract } from '@bulbit/domain';

import { advanceJob } from '../../dev/scenarios/job';
import { placeSampleOrder } from '../../dev/scenarios/order';
import { createPaidJob, payForTarget } from '../../dev/scenarios/payment';
import { seedCatalog } from '../../dev/seed/catalog';
import { controls, openRoute, openApp, setNetworkMode, test } from '../support/browser';
import { captureScreen, captureStates } from '../support/screenshots';

const getButton = (page, name) => page.getByRole('button', { name }).last();

async function createShop() {
  const [operator, customer] = [await controls.createUser('operator'), await controls.createUser('customer')];
  return { operator, customer, materials: await seedCatalog(controls, operator) };
}

async function createPaidOrder(customer, materials) {
  const order = await placeSampleOrder(controls, customer, materials);
  await payForTarget(controls, customer, { kind: 'order', id: order.id });
  return order;
}

test('cart and checkout', async ({ page }) => {
  const { customer } = await createShop();
  await openApp(page, customer);
  await openRoute(page, 'Tabs', { screen: 'Shop' });
  for (const name of ['LED 방등 50W (흰빛)', 'LED 방등 60W (아이보리빛)', 'LED 거실등 120W']) {
    await getButton(page, `${name} 담기`).click();
  }
  await controls.write({
    [paths.material('room-light-50w')]: { price_krw: 27_000 },
    [paths.material('living-room-light-120w')]: { stock: 0, is_available: false },
  });
  await getButton(page, /장바구니 3개/).click();
  await page.getByText('담은 자재에 바뀐 점이 있어요').waitFor();
  await captureScreen(page, 'order-cart');
  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'order-cart-offline');
  await setNetworkMode(page, 'online');
  await getButton(page, /주문하기/).click();
  await captureScreen(page, 'order-checkout');
  await page.getByLabel('주소 직접 쓰기').fill('서울 마포구 망원동 월드컵로13길 22 101동 502호');
  await getButton(page, '이 주소 찾기').click();
  await page.getByLabel('휴대폰 번호').fill('010-123');
  await getButton(page, /결제하러 가기/).click();
  await captureScreen(page, 'order-checkout-invalid');
  await page.getByLabel('휴대폰 번호').fill('010-1234-5678');
  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'order-checkout-offline');
  await setNetworkMode(page, 'online');
  await getButton(page, /결제하러 가기/).click();
  await page.waitForFunction(() => window.bulbit.getRouteName() === 'Payment');
  await openRoute(page, 'Cart');
  await getButton(page, '주문 고치기').waitFor();
  await captureScreen(page, 'order-cart-unpaid');
});

test('history and detail', async ({ page }) => {
  const { customer, operator, materials } = await createShop();
  const cancelled = await createPaidOrder(customer, [materials[40]]);
  await controls.call(operator, cancelOrderAsOperatorContract, {
    order_id: cancelled.id,
    reason: '창고에서 파손이 확인됐어요. 죄송해요.',
  });
  const shipped = await createPaidOrder(customer, [{ ...materials[0], quantity: 2 }, materials[14]]);
  await controls.call(operator, shipOrderContract, {
    order_id: shipped.id,
    carrier: 'cj',
    tracking_number: '654321098765',
  });
  const paid = await createPaidOrder(customer, [{ ...materials[16], quantity: 4 }]);
  const unpaid = await placeSampleOrder(controls, customer, [materials[21]]);

  await openApp(page, customer);
  await openRoute(page, 'Orders');
  await page.getByText('결제 대기').waitFor();
  await captureScreen(page, 'order-history');
  for (const [state, order] of Object.entries({ unpaid, shipped, cancelled, paid })) {
    await openRoute(page, 'OrderDetail', { orderId: order.id });
    await page.getByText(order.id.slice(0, 8).toUpperCase()).waitFor();
    await captureScreen(page, `order-detail-${state}`);
  }
  await getButton(page, '주문 취소').click();
  await captureScreen(page, 'order-detail-cancel');
  await setNetworkMode(page, 'offline');
  await captureScreen(page, 'order-detail-cancel-offline');
  await setNetworkMode(page, 'online');
  await getButton(page, '돌아가기').click();

  await openRoute(page, 'OrderDetail', { orderId: shipped.id });
  await getButton(page, '잘 받았어요').click();
  await captureScreen(page, 'order-detail-receive');
  await getButton(page, '네, 도착했어요').click();
  await page.getByRole('heading', { name: '자재가 도착했어요' }).last().waitFor();
  await captureScreen(page, 'order-detail-delivered');
});

test('operator', async ({ page }) => {
  const { customer, operator, materials } = await createShop();
  const picks = [{ material_id: materials[0].id, quantity: 3, price_krw: materials[0].price_krw }];
  await advanceJob(controls, await createPaidJob(controls, { request: { materials: picks } }), 'scheduled');
  await controls.advanceClock(2 * HOUR_MS);
  await createPaidOrder(customer, [materials[16], materials[22]]);

  await openApp(page, operator);
  await openRoute(page, 'Tabs', { screen: 'OperatorOrders' });
  await page.getByText(/^방문 /).waitFor();
  await captureScreen(page, 'order-queue');
  await page.getByRole('radio', { name: '배송 완료' }).click();
  await page.getByText('배송을 마친 주문이 없어요').waitFor();
  await captureScreen(page, 'order-queue-empty');
  await page.getByRole('radio', { name: '보낼 주문' }).click();
  await page.getByText('작업 자재').click();
  await getButton(page, '발송 처리하기').waitFor();
  await captureScreen(page, 'order-operator-detail');
  await getButton(page, '주문 취소').click();
  await captureScreen(page, 'order-operator-cancel');
  await getButton(page, '돌아가기').click();
  await getButton(page, '발송 처리하기').click();
  await captureScreen(page, 'order-operator-ship');
});

test('empty lists', async ({ page }) => {
  await openApp(page, await controls.createUser('customer'));
  await openRoute(page, 'Cart');
  await captureScreen(page, 'order-cart-empty');
  await openRoute(page, 'Orders');
  await page.getByText('아직 주문한 자재가 없어요').waitFor();
  await captureScreen(page, 'order-history-empty');
});

for (const [name, role, route, params] of [
  ['order-history', 'customer', 'Orders'],
  ['order-detail', 'customer', 'OrderDetail', { orderId: 'order' }],
  ['order-queue', 'operator', 'Tabs', { screen: 'OperatorOrders' }],
]) {
  test(`states of ${name}`, async ({ page }) => {
    await captureStates(page, name, { user: await controls.createUser(role), route, params });
  });
}
