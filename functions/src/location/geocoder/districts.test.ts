import { districtSchema, type DistrictOption } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { getAllAreas, convertToDistrictOption } from './areas';
import { findNearestDistrict, getDistrict, isNearDistrict, listChildDistricts } from './districts';

const SEJONG_CODE = '3600000000';
const GYEONGGI_CODE = '4100000000';

function listLeaves(parentCode: string | null): DistrictOption[] {
  return listChildDistricts(parentCode).flatMap((option) =>
    option.level === 'neighborhood' ? [option] : listLeaves(option.district.code),
  );
}

test('the picker reaches every neighborhood name exactly once', () => {
  const neighborhoods = getAllAreas().filter((area) => area.level === 'neighborhood');
  const expectedNames = new Set(neighborhoods.map((area) => convertToDistrictOption(area).full_name.ko));
  expect(
    listLeaves(null)
      .map((option) => option.full_name.ko)
      .sort(),
  ).toEqual([...expectedNames].sort());
});

test('the picker goes from 세종 straight to its neighborhoods', () => {
  expect(listChildDistricts(SEJONG_CODE).map((option) => option.district.name.ko)).toContain(
    '세종특별자치시 한솔동',
  );
});

test('the picker lists the 구 of a city under the province', () => {
  expect(listChildDistricts(GYEONGGI_CODE).map((option) => option.district.short_name.ko)).toContain(
    '수원시 장안구',
  );
});

test('an unknown code has no children', () => {
  expect(listChildDistricts('0000000000')).toEqual([]);
});

test('getDistrict names a neighborhood in both languages', () => {
  expect(districtSchema.parse(getDistrict('1111010100')?.district)).toEqual({
    code: '1111010100',
    name: { ko: '종로구 청운동', en: 'Cheongun-dong, Jongno-gu' },
    short_name: { ko: '청운동', en: 'Cheongun-dong' },
  });
});

test('getDistrict returns null for an unknown code', () => {
  expect(getDistrict('0000000000')).toBeNull();
});

test('a GPS position gives the nearest 행정동', () => {
  expect(findNearestDistrict({ lat: 37.5006, lng: 127.0364 })?.district.name.ko).toBe('강남구 역삼1동');
});

test('a GPS position abroad gives no district', () => {
  expect(findNearestDistrict({ lat: 34.65, lng: 129.47 })).toBeNull();
});

test.each([
  ['a GPS position in a city', { lat: 37.5543, lng: 126.9051 }],
  ['a GPS position in the mountains, far from any center', { lat: 38.12, lng: 128.46 }],
  ['a GPS position on 독도', { lat: 37.24, lng: 131.87 }],
])('%s is near the district that is found for it', (_name, position) => {
  expect(isNearDistrict(position, findNearestDistrict(position))).toBe(true);
});

test('a position is near an adjacent neighborhood, and not near one across the city', () => {
  const mangwon = getDistrict('1144012300');
  const [hapjeong, yeoksam] = [
    { lat: 37.549, lng: 126.914 },
    { lat: 37.5, lng: 127.036 },
  ];
  expect([isNearDistrict(hapjeong, mangwon), isNearDistrict(yeoksam, mangwon)]).toEqual([true, false]);
});
