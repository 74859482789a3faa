import { expect, test } from 'vitest';

import { suggestDistricts } from './suggestDistricts';

const getSuggestedNames = (text: string): string[] =>
  suggestDistricts(text).map((option) => option.district.name.ko);

test.each(['망ㅇ', '망우', '망워', '망원', '마포구 ㅁ', '서울마포구망', 'mangw', '망원'.normalize('NFD')])(
  '%s suggests 망원동',
  (text) => {
    expect(getSuggestedNames(text)).toContain('마포구 망원동');
  },
);

test('a final consonant can start the next syllable', () => {
  expect(getSuggestedNames('해운댁')).toContain('해운대구');
});

test('earlier names limit the suggestions', () => {
  expect(getSuggestedNames('마포구 망')).toEqual(['마포구 망원동', '마포구 망원1동', '마포구 망원2동']);
});

test('a former name suggests the current one', () => {
  expect(getSuggestedNames('인천 남구')[0]).toBe('미추홀구');
});

test('a whole address suggests its district', () => {
  expect(getSuggestedNames('서울 마포구 망원동 412-3')).toEqual(['마포구 망원동']);
});

test('a common prefix gives at most 8 suggestions', () => {
  expect(suggestDistricts('ㅅ')).toHaveLength(8);
});

test('blank text gives no suggestions', () => {
  expect(suggestDistricts(' ')).toEqual([]);
});
