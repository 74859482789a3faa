import { randomUUID } from 'node:crypto';

import { adjustStockContract, collections, paths, saveMaterialContract } from '@bulbit/domain';
import { beforeEach, expect, test } from 'vitest';

import { createMaterial } from '../../../dev/scenarios/material';
import { placeSampleOrder } from '../../../dev/scenarios/order';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { setUpBackend } from '../../../tests/support/functions';

const { controls } = setUpBackend();
let operator, customer, material;

beforeEach(async () => {
  [operator, customer, material] = await Promise.all([
    controls.createUser('operator'),
    controls.createUser('customer'),
    createMaterial(controls, { stock: 5 }),
  ]);
});

const getMaterial = () => controls.get(paths.material(material.id));
const saveChanges = (changes, user = operator) =>
  controls.call(user, saveMaterialContract, { ...material, initial_stock: 5, ...changes });
const adjustStock = (delta, { id = randomUUID(), user = operator } = {}) =>
  controls.call(user, adjustStockContract, { id, material_id: material.id, delta });

test('only an operator changes the catalog', async () => {
  await expect(saveChanges({ price_krw: 1 }, customer)).rejects.toMatchObject({ reason: 'forbidden' });
  await expect(adjustStock(1, { user: customer })).rejects.toMatchObject({ reason: 'forbidden' });
});

test('a price change alters no submitted request or order', async () => {
  const materials = [{ material_id: material.id, quantity: 2, price_krw: 25_000 }];
  const request = await submitSampleRequest(controls, customer, { materials });
  const order = await placeSampleOrder(controls, customer, [material]);

  await saveChanges({ price_krw: 30_000 });

  expect((await getMaterial()).price_krw).toBe(30_000);
  expect((await controls.get(paths.request(request.id))).materials).toMatchObject(materials);
  expect(await controls.get(paths.order(order.id))).toEqual(order);
});

test('saving a form that was opened before a sale keeps the sale', async () => {
  await placeSampleOrder(controls, customer, [{ ...material, quantity: 2 }]);
  await saveChanges({ price_krw: 30_000 });
  expect((await getMaterial()).stock).toBe(3);
});

test('an adjustment and a concurrent sale both count', { timeout: 30_000 }, async () => {
  await Promise.all([adjustStock(10), placeSampleOrder(controls, customer, [{ ...material, quantity: 2 }])]);
  expect((await getMaterial()).stock).toBe(13);
});

test('a repeated adjustment applies once', async () => {
  const id = randomUUID();
  await adjustStock(10, { id });
  expect(await adjustStock(10, { id })).toEqual({ stock: 15 });
});

test('an adjustment below zero is refused with the current stock', async () => {
  await expect(adjustStock(-6)).rejects.toMatchObject({
    reason: 'stock_out_of_range',
    details: { stock: 5 },
  });
});

test('a material is available only while it is active and in stock', async () => {
  const flags = [];
  for (const change of [() => adjustStock(-5), () => adjustStock(1), () => saveChanges({ active: false })]) {
    await change();
    flags.push((await getMaterial()).is_available);
  }
  expect(flags).toEqual([false, true, false]);
});

test('each change is logged with its operator', async () => {
  await saveChanges({ price_krw: 30_000 });
  await adjustStock(3);
  const actions = await controls.list({
    collection: collections.operatorActions,
    where: [['actor_id', '==', operator.id]],
  });
  expect(actions.map(({ kind }) => kind).sort()).toEqual(['adjust_stock', 'save_material']);
});
