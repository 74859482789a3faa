import { flattenObject } from 'es-toolkit';
import { expect, test } from 'vitest';

import { i18n } from '../lib/i18n';
import { en } from './en';
import { ko } from './ko';

const korean = flattenObject(ko);
const english = flattenObject(en);

test('Korean and English have the same keys', () => {
  expect(Object.keys(english).sort()).toEqual(Object.keys(korean).sort());
});

test('every plural key has both forms', () => {
  const countKeys = (suffix) =>
    Object.keys(english)
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));
  expect(countKeys('_other')).toEqual(expect.arrayContaining(countKeys('_one')));
});

test.each(['<b>x</b>', '{{count}}', '$t(common.back)'])(
  'failure case 20: %s is interpolated as typed',
  (label) => {
    expect(i18n.t('common.increase', { label, count: 3 })).toBe(`${label} 늘리기`);
  },
);
