import fc from 'fast-check';
import { expect, test } from 'vitest';

import { geocodeAddress } from './geocodeAddress';

function getResolvedName(text: string): string | undefined {
  const result = geocodeAddress(text);
  return result.status === 'resolved' ? result.full_name.ko : undefined;
}

function getChoiceNames(text: string): string[] {
  const result = geocodeAddress(text);
  return result.status === 'choices' ? result.choices.map((choice) => choice.full_name.ko) : [];
}

function getNeighborhoodNames(text: string): string[] {
  const result = geocodeAddress(text);
  if (result.status !== 'needs_neighborhood') return [];
  return result.neighborhoods.map((option) => option.district.short_name.ko);
}

test.each([
  ['서울 강남구 역삼동', 'resolved', '서울특별시 강남구 역삼동'],
  ['서울시강남구역삼1동', 'resolved', '서울특별시 강남구 역삼1동'],
  ['강원도 춘천시', 'needs_neighborhood', '강원특별자치도 춘천시'],
  ['인천 남구 주안동', 'resolved', '인천광역시 미추홀구 주안동'],
  ['Yeoksam-dong, Gangnam-gu', 'resolved', '서울특별시 강남구 역삼동'],
])('failure case 19: %s is found under its current name', (text, status, expectedName) => {
  expect(geocodeAddress(text)).toMatchObject({ status, full_name: { ko: expectedName } });
});

test('failure case 19: 중구 offers choices', () => {
  expect(getChoiceNames('중구')).toEqual(expect.arrayContaining(['서울특별시 중구', '부산광역시 중구']));
});

test.each([
  ['full-width digits', '강남구　역삼１동', '서울특별시 강남구 역삼1동'],
  ['an ordinal 제', '강남구 역삼제2동', '서울특별시 강남구 역삼2동'],
  ['one number of a merged 행정동', '노원구 상계4동', '서울특별시 노원구 상계3·4동'],
  ['a 동 in parentheses', '중구 다산로 32 (신당동)', '서울특별시 중구 신당동'],
  ['a 동 that also abbreviates a county', '순천시영동12-3', '전남광주통합특별시 순천시 영동'],
  ['a city without its 구', '성남시 야탑동', '경기도 성남시 분당구 야탑동'],
  ['a merged province', '광주 북구 오치동', '전남광주통합특별시 북구 오치동'],
  ['a former province', '경북 군위군 군위읍', '대구광역시 군위군 군위읍'],
  ['a former county', '충남 연기군 조치원읍', '세종특별자치시 조치원읍'],
  ['a former neighborhood', '경주시 양북면', '경상북도 경주시 문무대왕면'],
  ['a split 구', '인천 중구 운서동', '인천광역시 영종구 운서동'],
  ['a building named after a province', '강남구 역삼동 경남 아파트', '서울특별시 강남구 역삼동'],
])('an address with %s resolves', (_description, text, expectedName) => {
  expect(getResolvedName(text)).toBe(expectedName);
});

test('광주시 offers the city in 경기도 and the 구 of the former 광주광역시', () => {
  expect(getChoiceNames('광주시')).toEqual(
    expect.arrayContaining(['경기도 광주시', '전남광주통합특별시 광산구']),
  );
});

test('names that contradict each other offer both readings', () => {
  expect(getChoiceNames('부산 강남구 역삼동')).toEqual(['부산광역시', '서울특별시 강남구 역삼동']);
});

test('a 동 name without its number offers the numbered ones', () => {
  expect(getChoiceNames('성동구 성수동')).toEqual([
    '서울특별시 성동구 성수동1가',
    '서울특별시 성동구 성수동2가',
  ]);
});

test('a city with 구 offers them', () => {
  expect(getChoiceNames('수원시')).toHaveLength(4);
});

test('an unfinished name offers its completions', () => {
  expect(getChoiceNames('망원')).toContain('서울특별시 마포구 망원동');
});

test('a road named after a 동 lists that 동 first and does not select it', () => {
  expect(getNeighborhoodNames('서울 마포구 합정로 10')[0]).toBe('합정동');
});

test('a road address in 세종 asks for the neighborhood', () => {
  expect(getNeighborhoodNames('세종시 한누리대로 2130')).toContain('보람동');
});

test.each([
  ['(06236) 서울 강남구 테헤란로 152, 101동 502호 (역삼동)', '테헤란로 152 (역삼동)', '101동 502호'],
  ['서울강남구테헤란로152래미안101동502호', '테헤란로152래미안', '101동502호'],
  ['마포구 망원 1동 412-3 지하 1층', '412-3', '지하 1층'],
  ['마포구 망원동 12번지 3호', '12번지 3호', ''],
  ['서울 종로구 종로 1', '종로 1', ''],
  ['양천구 목동중앙로 3', '목동중앙로 3', ''],
  ['서울 중구 을지로 12 다동 101호', '을지로 12', '다동 101호'],
  ['Apt 502, 152 Teheran-ro, Gangnam-gu, Seoul 06236, South Korea', '152 Teheran-ro', 'Apt 502'],
])('%s splits into street and unit', (text, street, unit) => {
  expect(geocodeAddress(text)).toMatchObject({ street, unit });
});

test.each(['', '   ', '래미안아파트', '테헤란로 152', '__proto__', '<b>x</b>'])(
  '"%s" has no match',
  (text) => {
    expect(geocodeAddress(text)).toEqual({ status: 'no_match' });
  },
);

test('a result that asks always has options, whatever the text', () => {
  const fragment = fc.oneof(
    fc.constantFrom('서울', '중구', '중동', '광주', '세종', '1', '동', ' ', '(', 'Jung-gu'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 60 }), (fragments) => {
      const result = geocodeAddress(fragments.join(''));
      if (result.status === 'choices') expect(result.choices).not.toHaveLength(0);
      if (result.status === 'needs_neighborhood') expect(result.neighborhoods).not.toHaveLength(0);
    }),
    { seed: 1 },
  );
});
