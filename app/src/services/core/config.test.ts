import { expect, test } from 'vitest';

import { parseAppConfig } from './config';

test('the error names a missing setting and omits a present one', () => {
  expect(() =>
    parseAppConfig({ EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FIREBASE_APP_ID: ' ' }),
  ).toThrow(/^Missing or invalid settings: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID,/);
});
