import { defineConfig } from 'vitest/config';

// `.test.ts` runs in Node with Vitest, and `.test.tsx` under the phone presets with Jest.
export default defineConfig({
  test: {
    include: ['{app,domain,functions,dev,tests}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
    silent: 'passed-only',
  },
});
