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

test.each([
  ['망원로 57', '***'],
  ['주소는 마포구 망원로57이에요', '주소는 마포구 ***이에요'],
  ['양화로 45, 2층 등 3개', '***, 2층 등 3개'],
  ['세종대로 110 장미빌라', '*** 장미빌라'],
  ['종로 1로 와 주세요.', '***로 와 주세요.'],
  ['가산디지털1로 168-2.', '***.'],
  ['경리단길 12 앞', '*** 앞'],
  ['망원로 57번지', '***'],
  ['망원로 ５７', '***'],
  ['월드컵로13길 19', '***'],
  ['성미산로1안길 5', '***'],
  ['망원로 57 101동 502호', '*** ***'],
  ['망원동 123-4', '망원동 ***'],
  ['망원1동123-4입니다', '망원1동***입니다'],
  ['정자동 178', '정자동 ***'],
  ['성수동1가 656', '성수동1가 ***'],
  ['양수리 산 12-3', '양수리 ***'],
  ['망원동 010 1234 5678', '망원동 ***'],
  ['I live at 57 Mangwon-ro', 'I live at ***'],
  ['19, World Cup-ro 13-gil', '***'],
  ['Mangwon-ro 57, 3 lights', '***, 3 lights'],
  ['123-4 Mangwon-dong', '*** Mangwon-dong'],
])('the road or lot address in %j gives %j', (text, expected) => {
  expect(maskContactDetails(text)).toBe(expected);
});

test.each([
  ['카톡 abc123', '카톡 ***'],
  ['카톡abc123으로 주세요', '카톡***으로 주세요'],
  ['카카오톡 아이디는 bright.elec 입니다', '카카오톡 아이디는 *** 입니다'],
  ['카톡 ID: abc123', '카톡 ID: ***'],
  ['라인 id abcd', '라인 id ***'],
  ['인스타 @bright_elec', '인스타 ***'],
  ['My Kakao ID is brightelec.', 'My Kakao ID is ***.'],
  ['telegram abc123', 'telegram ***'],
  ['https://open.kakao.com/o/sAbC123로 오세요', '***로 오세요'],
  ['open.kakao.com/o/sAbC123, t.me/abc', '***, ***'],
  ['위치 https://naver.me/xAbC12', '위치 ***'],
])('the messenger id or link in %j gives %j', (text, expected) => {
  expect(maskContactDetails(text)).toBe(expected);
});

test.each([
  '3구로 2개',
  'LED로 3개',
  '거실로 5m',
  '작은방으로 2, 거실로 3',
  '추가로 2',
  '따로 2 더',
  '새걸로 2-3개',
  '에어컨 자리로 2.5m, 복도로 2~3개',
  '천장 아래로 30 cm',
  '주광색 하나로 3 개요',
  '전용회로 2',
  '전기난로 2, 에어컨 1',
  '부가세 포함가로 35,000원',
  '내일 오후로 2시, 모레로 14:30',
  '가로 600 세로 300',
  '망원동 30평, 합정동 2층',
  '망원동 1/15 방문',
  '콘센트 이동 2, 수리 1, 오작동 3',
  '50W짜리 3',
  '라인 LED 조명, 카톡 말고 여기서 얘기해요',
  'The line voltage is 220V, and Kakao Talk alerts are off',
  '3 lights @ 50W',
  'https://shop.example.com/products/lamp-50w',
])('the job text %j remains', (text) => {
  expect(maskContactDetails(text)).toBe(text);
});
