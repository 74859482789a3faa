import { defineConfig } from 'vitest/config';

// `.test.ts` runs in Node with Vitest, and `.test.tsx` under the phone presets with Jest.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
    silent: 'passed-only',
    projects: [
      // The app's stores are module state, so each file needs its own modules.
      { extends: true, test: { name: 'app', include: ['app/**/*.test.ts'] } },
      // Each file has its own backend, so the files can share the loaded SDKs.
      {
        extends: true,
        test: { name: 'server', include: ['{domain,functions,dev,tests}/**/*.test.ts'], isolate: false },
      },
    ],
  },
});
