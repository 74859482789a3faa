import { expect, test } from 'vitest';

import { canHoldMaterial, createMaterialLine, reconcileMaterialLines, subtractMaterialLines } from './lines';
import { getExcessMaterialQuantity, suggestMaterialQuantity } from './suggestions';

const LIGHT = { id: 'light', category: 'lighting', price_krw: 25_000, active: true, stock: 50 };
const OUTLET = { ...LIGHT, id: 'outlet', category: 'outlet_switch' };
const LIGHTING_TASK = { category: 'lighting', quantity: 3 };

test.each([
  ['a new price', [{ ...LIGHT, price_krw: 27_000 }], ['price'], [{ quantity: 3, price_krw: 27_000 }]],
  ['a low stock', [{ ...LIGHT, stock: 2 }], ['quantity'], [{ quantity: 2, price_krw: 25_000 }]],
  ['no stock', [{ ...LIGHT, stock: 0 }], ['unavailable'], []],
  ['an inactive material', [{ ...LIGHT, active: false }], ['unavailable'], []],
  ['a missing material', [], ['unavailable'], []],
  ['an unchanged material', [LIGHT], [], [{ quantity: 3 }]],
])('reconciles a line with %s', (_, materials, expectedKinds, expectedLines) => {
  const { lines, changes } = reconcileMaterialLines([createMaterialLine(LIGHT, 3)], materials);
  expect(changes.map(({ kind }) => kind)).toEqual(expectedKinds);
  expect(lines).toMatchObject(expectedLines);
});

test('30 lines take a new quantity but no new material', () => {
  const lines = Array.from({ length: 30 }, (_, index) =>
    createMaterialLine({ ...LIGHT, id: `m${index}` }, 1),
  );
  expect([canHoldMaterial(lines, 'm0'), canHoldMaterial(lines, 'light')]).toEqual([true, false]);
});

test('subtracting an order keeps what was added after it', () => {
  const lines = [createMaterialLine(LIGHT, 3), createMaterialLine(OUTLET, 1)];
  const ordered = [createMaterialLine(LIGHT, 2), createMaterialLine(OUTLET, 1)];
  expect(subtractMaterialLines(lines, ordered)).toEqual([createMaterialLine(LIGHT, 1)]);
});

test.each([
  ["the task's quantity", LIGHT, [createMaterialLine(OUTLET, 2)], 3],
  ['what the task still needs', { ...LIGHT, id: 'other' }, [createMaterialLine(LIGHT, 1)], 2],
  ['1 when the task is covered', { ...LIGHT, id: 'other' }, [createMaterialLine(LIGHT, 4)], 1],
  ['at most the stock', { ...LIGHT, stock: 2 }, [], 2],
])('the first quantity is %s', (_, material, lines, expectedQuantity) => {
  expect(suggestMaterialQuantity(material, [LIGHTING_TASK], lines)).toBe(expectedQuantity);
});

test("the excess counts only the task's category", () => {
  const lines = [createMaterialLine(LIGHT, 5), createMaterialLine(OUTLET, 9)];
  expect(getExcessMaterialQuantity(LIGHTING_TASK, lines)).toBe(2);
});

test('a leakage check has no excess, because it counts visits', () => {
  const lines = [createMaterialLine({ ...LIGHT, category: 'leakage_check' }, 5)];
  expect(getExcessMaterialQuantity({ category: 'leakage_check', quantity: 1 }, lines)).toBe(0);
});
