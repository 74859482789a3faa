import { collections, paths } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { SAMPLE_PHOTOS } from '../../dev/photos/samples';
import { setUpBackend } from '../support/functions';
import { importCatalog } from '../../scripts/importCatalog';

const { controls } = setUpBackend();

const ENTRY = {
  id: 'wall-outlet',
  name_ko: '벽 콘센트',
  name_en: 'Wall outlet',
  spec_ko: '250V',
  spec_en: '250 V',
  hint_ko: '교체용이에요.',
  hint_en: 'A replacement.',
  category: 'outlet_switch',
  price_krw: 3500,
  stock: 10,
};

function runImport(operator, entries) {
  const readPicture = async () => Buffer.from(SAMPLE_PHOTOS.outlet, 'base64');
  return importCatalog({ entries, readPicture }, (contract, input) =>
    controls.call(operator, contract, input),
  );
}

test('a second import updates the price and keeps the stock and the picture', async () => {
  const operator = await controls.createUser('operator');
  const [first] = await runImport(operator, [ENTRY]);

  await runImport(operator, [{ ...ENTRY, price_krw: 4000, stock: 99 }]);

  expect(await controls.get(paths.material(ENTRY.id))).toEqual({ ...first, price_krw: 4000, stock: 10 });
});

test('an invalid entry is named, and nothing is saved', async () => {
  const operator = await controls.createUser('operator');

  await expect(runImport(operator, [ENTRY, { ...ENTRY, id: 'free', price_krw: 0 }])).rejects.toThrow(
    '[1].price_krw',
  );

  expect(await controls.list({ collection: collections.materials })).toEqual([]);
});
