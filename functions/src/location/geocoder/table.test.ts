import { isInKorea } from '@bulbit/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAllAreas, hasNeighborhoods, convertToDistrictOption } from './areas';
import { geocodeAddress } from './geocodeAddress';

const fullNames = getAllAreas()
  .filter((area) => area.level === 'neighborhood' || hasNeighborhoods(area))
  .map((area) => convertToDistrictOption(area).full_name);

function getMatchedName(text: string): string | undefined {
  const result = geocodeAddress(text);
  return 'full_name' in result ? result.full_name.ko : undefined;
}

function shortenProvince(fullName: string): string {
  return fullName
    .replace(/^(충|경)[청상]([남북])도/, '$1$2')
    .replace(/^(..)(광주통합특별시|특별자치[시도]|특별시|광역시|도)/, '$1');
}

test('every full name resolves to itself', { timeout: 30_000 }, () => {
  expect(fullNames.filter(({ ko }) => getMatchedName(ko) !== ko)).toEqual([]);
});

test('spacing, decomposed Hangul and a short province name do not change the result', () => {
  const variation = fc.record({
    fullName: fc.constantFrom(...fullNames.map(({ ko }) => ko)),
    separator: fc.constantFrom('', ' ', '  ', ', '),
    form: fc.constantFrom('NFC', 'NFD'),
    isProvinceShort: fc.boolean(),
    suffix: fc.constantFrom('', ' 12-3', ' 중앙로 5, 101동 502호'),
  });
  fc.assert(
    fc.property(variation, ({ fullName, separator, form, isProvinceShort, suffix }) => {
      const name = isProvinceShort ? shortenProvince(fullName) : fullName;
      expect(getMatchedName((name.replaceAll(' ', separator) + suffix).normalize(form))).toBe(fullName);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('an English full name resolves to itself or offers itself', () => {
  fc.assert(
    fc.property(fc.constantFrom(...fullNames), ({ en }) => {
      const result = geocodeAddress(en);
      const options = result.status === 'choices' ? result.choices : [result];
      expect(options).toContainEqual(expect.objectContaining({ full_name: expect.objectContaining({ en }) }));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('every center is in Korea', () => {
  expect(
    getAllAreas()
      .filter((area) => !isInKorea(area.center))
      .map((area) => area.name.ko),
  ).toEqual([]);
});
