import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from './dev/emulators/settings';
import { findChromium } from './tests/support/chromium';

const baseURL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

export default defineConfig({
  // The tests share the Functions emulator's clock and data.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'ko-KR',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv build/preview --single --quiet --host ${LOOPBACK_HOST} --port ${PORTS.preview}`,
    url: baseURL,
  },
  projects: [
    // The emulator can drop a write that lands while a listener opens. A retried test is reported as flaky.
    { name: 'browser', testDir: 'tests/browser', retries: 1 },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'bench', testDir: 'bench/screens' },
  ],
});
