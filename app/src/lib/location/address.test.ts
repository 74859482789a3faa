import { expect, test } from 'vitest';

import { SAMPLE_ADDRESS } from '../../../../dev/scenarios/location';
import { createDistrictAddress, isSameAddress } from './address';

const OPTION = { district: SAMPLE_ADDRESS.district, coordinates: { lat: 37.5, lng: 126.9 } };

test.each([
  ['망', ''],
  ['망ㅇ', ''],
  ['mangw', ''],
  ['망원로 12', '망원로 12'],
  ['한강아파트', '한강아파트'],
])('choosing 망원동 after typing %s leaves the street "%s"', (street, expectedStreet) => {
  expect(createDistrictAddress(OPTION, { street, unit: '' }).street).toBe(expectedStreet);
});

test('spacing and a second GPS reading do not make another address', () => {
  expect(isSameAddress(SAMPLE_ADDRESS, { ...SAMPLE_ADDRESS, unit: '101동502호 ', lat: 37.5563 })).toBe(true);
});

test('another unit is another address', () => {
  expect(isSameAddress(SAMPLE_ADDRESS, { ...SAMPLE_ADDRESS, unit: '101동 503호' })).toBe(false);
});
