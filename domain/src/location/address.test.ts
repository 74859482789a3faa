import { expect, test } from 'vitest';

import { LIMITS } from '../core';
import { formatAddress } from './formatAddress';
import { addressSchema } from './schemas';
import type { Address } from './types';

const address: Address = {
  lat: 37.53,
  lng: 126.87,
  district: {
    code: '1147010200',
    name: { ko: '양천구 목동', en: 'Mok-dong, Yangcheon-gu' },
    short_name: { ko: '목동', en: 'Mok-dong' },
  },
  street: '목동남로 4',
  unit: '502호',
  is_approximate: true,
};

test('a Korean address runs from district to unit', () => {
  expect(formatAddress(address, 'ko')).toBe('양천구 목동 목동남로 4 502호');
});

test('an English address runs from unit to district', () => {
  expect(formatAddress(address, 'en')).toBe('502호, 목동남로 4, Mok-dong, Yangcheon-gu');
});

test('parts that the street holds are not repeated', () => {
  expect(formatAddress({ ...address, street: '오목로 3 502호(목동)' }, 'ko')).toBe(
    '양천구 오목로 3 502호(목동)',
  );
});

test('an address without street and unit is its district', () => {
  expect(formatAddress({ ...address, street: '', unit: '' }, 'ko')).toBe('양천구 목동');
});

test('addressSchema accepts a valid address', () => {
  expect(addressSchema.parse(address)).toEqual(address);
});

test('addressSchema refuses a position abroad', () => {
  expect(addressSchema.safeParse({ ...address, lat: 35.68, lng: 139.69 }).success).toBe(false);
});

test('addressSchema refuses a street over the length limit', () => {
  expect(addressSchema.safeParse({ ...address, street: '가'.repeat(LIMITS.addressLength + 1) }).success).toBe(
    false,
  );
});
