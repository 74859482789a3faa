import { expect, test } from 'vitest';

import { createMaterialSearchTokens, matchesMaterialSearch, parseMaterialSearch } from './search';

const MATERIALS = {
  outlet: { name: { ko: '벽 콘센트 2구', en: 'Double wall outlet' }, category: 'outlet_switch' },
  breaker: { name: { ko: '누전차단기 20A', en: 'Leakage breaker 20 A' }, category: 'breaker_panel' },
  light: { name: { ko: 'LED 방등 50W (흰빛)', en: 'LED room light 50 W' }, category: 'lighting' },
};

function findByPhrase(text) {
  const search = parseMaterialSearch(text);
  return Object.entries(MATERIALS)
    .filter(([, material]) => createMaterialSearchTokens(material).includes(search.phraseToken))
    .filter(([, material]) => matchesMaterialSearch(material, search))
    .map(([id]) => id);
}

test.each([
  ['콘센트', 'outlet'],
  [' 콘 센트 ', 'outlet'],
  ['벽콘센트2구', 'outlet'],
  ['ㅋㅅㅌ', 'outlet'],
  ['콘센트'.normalize('NFD'), 'outlet'],
  ['WALL Outlet', 'outlet'],
  ['walloutlet', 'outlet'],
  ['차단기', 'breaker'],
  ['ㄴㅈㅊㄷㄱ', 'breaker'],
  ['20a', 'breaker'],
  ['두꺼비집', 'breaker'],
  ['ｌｅｄ방등', 'light'],
  ['50w 흰빛', 'light'],
  ['전등', 'light'],
])('"%s" finds only the %s', (text, expectedId) => {
  expect(findByPhrase(text)).toEqual([expectedId]);
});

test.each(['ㅊ', '차', '찯', '차다', '차단', '차단ㄱ'])('the half-typed "%s" finds the breaker', (text) => {
  expect(findByPhrase(text)).toEqual(['breaker']);
});

test('a text that differs after the length of a token finds nothing', () => {
  expect(findByPhrase('누전차단기 30A')).toEqual([]);
});

test('words in another order match through the longest word', () => {
  const search = parseMaterialSearch('2구 콘센트');
  expect(createMaterialSearchTokens(MATERIALS.outlet)).toContain(search.wordToken);
  expect(matchesMaterialSearch(MATERIALS.outlet, search)).toBe(true);
});

test.each(['', '   ', '?!'])('"%s" is no search', (text) => {
  expect(parseMaterialSearch(text)).toBeNull();
});
