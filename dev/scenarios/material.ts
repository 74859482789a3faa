import { randomUUID } from 'node:crypto';

import { saveMaterialContract, type Material } from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { uploadSamplePhoto } from './media';

type MaterialOverrides = Partial<
  Omit<Material, 'is_available' | 'search_tokens' | 'created_at' | 'image_key'>
>;

/** Adds a room light at 25,000 KRW with a stock of 50, as a new operator. */
export async function createMaterial(
  controls: Controls,
  { stock = 50, ...overrides }: MaterialOverrides = {},
): Promise<Material> {
  const operator = await controls.createUser('operator');
  return controls.call(operator, saveMaterialContract, {
    id: randomUUID(),
    name: { ko: 'LED 방등 50W', en: 'LED room light 50 W' },
    spec: { ko: '220V · 50W · 주광색 6500K', en: '220 V · 50 W · cool white 6500 K' },
    hint: { ko: '작은방 천장 등을 바꿀 때 골라요.', en: 'For the ceiling of a small bedroom.' },
    category: 'lighting',
    price_krw: 25_000,
    image_key: await uploadSamplePhoto(controls, operator, 'material'),
    active: true,
    initial_stock: stock,
    ...overrides,
  });
}
