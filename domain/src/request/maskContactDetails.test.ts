import fc from 'fast-check';
import { expect, test } from 'vitest';

import { maskContactDetails } from './maskContactDetails';

test('failure case 18: the number and the unit are masked, and the quantity and the voltage remain', () => {
  expect(maskContactDetails('010-1234-5678로 전화 주세요, 101동 502호, 등 12개 220V')).toBe(
    '***로 전화 주세요, ***, 등 12개 220V',
  );
});

test.each([
  '01012345678',
  '010 1234 5678',
  '010.1234.5678',
  '010 - 1234 - 5678',
  '010ㅡ1234ㅡ5678',
  '０１０－１２３４－５６７８',
  '+82 10 1234 5678',
  '+82-010-1234-5678',
  '(02) 123-4567',
  '031-123-4567',
  '070-1234-5678',
  '0507-1234-5678',
  '1588-1234',
  '공일공 일이삼사 오육칠팔',
  '공일공-1234-5678',
  '0 1 0 1 2 3 4 5 6 7 8',
  'Kim.Seo+home@Example.co.kr',
  'kim @ example.com',
  '502호',
  'B101호',
  '지하 1호',
  '101동502호',
  '101동 502',
  '101-502호',
  '3동 1204호',
  'A동 301호',
  '가동 301호',
  'Apt 502',
  'Unit #1204',
])('%s is masked whole', (contactDetail) => {
  expect(maskContactDetails(`여기 ${contactDetail} 입니다`)).toBe('여기 *** 입니다');
});

test('a building number that follows its name without a space is masked', () => {
  expect(maskContactDetails('현대아파트101동')).toBe('현대아파트***');
});

test('decomposed Hangul hides no unit number', () => {
  expect(maskContactDetails('502호'.normalize('NFD'))).toBe('***');
});

test.each([
  '등 12개 220V 30A 50W',
  '예산은 10,000,000원, 아니면 1000000원',
  '2027-01-15 09:00 이후',
  '2027.01.15 10시',
  '망원1동이고 2호선 근처예요',
  '실외기 1호기',
  '3000-4000K, 500x500mm',
  '3층, 천장 2.7m',
  '2 동안',
  '3 lights in room 2',
  '<b>x</b> {{count}} $t(key)',
])('%s remains', (text) => {
  expect(maskContactDetails(text)).toBe(text);
});

test('no mobile number survives, whatever its separator', () => {
  const digitGroup = fc.stringMatching(/^\d{4}$/);
  fc.assert(
    fc.property(
      digitGroup,
      digitGroup,
      fc.constantFrom('', ' ', '-', '.', ' - '),
      (middle, last, separator) => {
        expect(maskContactDetails(`전화${['010', middle, last].join(separator)}로`)).toBe('전화***로');
      },
    ),
    { seed: 18 },
  );
});

test('a known text is masked with any spacing', () => {
  expect(maskContactDetails('망원로57 앞, 등 3개', ['망원로 57'])).toBe('*** 앞, 등 3개');
});

test('a known text of fewer than three characters masks nothing', () => {
  expect(maskContactDetails('등 12개', ['12', ''])).toBe('등 12개');
});

test.each([
  ['월드컵로13길 22 앞이에요', '*** 앞이에요'],
  ['판교역로 192번길 14-1', '***'],
  ['망원동 412-3번지', '망원동 ***'],
  ['엘이디로 3개, 전선 길이 5m', '엘이디로 3개, 전선 길이 5m'],
  ['긴 것으로 2 길이 5m', '긴 것으로 2 길이 5m'],
])('the street in %j gives %j', (text, expected) => {
  expect(maskContactDetails(text)).toBe(expected);
});
