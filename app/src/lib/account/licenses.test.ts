import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { DISTRICT_DATA_ATTRIBUTION, LICENSES } from './licenses';

test('the license list names every dependency of the app', () => {
  const names = ['app', 'domain']
    .flatMap((workspace) =>
      Object.keys(JSON.parse(readFileSync(`${workspace}/package.json`, 'utf8')).dependencies),
    )
    .filter((name) => !name.startsWith('@bulbit/'));
  expect(new Set(LICENSES.libraries.map(({ name }) => name))).toEqual(new Set(names));
});

test('the attribution has the wording that the district data prescribes', () => {
  expect(readFileSync('functions/data/README.md', 'utf8')).toContain(`> ${DISTRICT_DATA_ATTRIBUTION}`);
});
