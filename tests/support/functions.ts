import { afterAll, beforeEach } from 'vitest';

import { createLocalBackend, type LocalBackend } from '../../dev/emulators/createLocalBackend';

/** Gives a test file its own backend, which is empty at the start of each test. */
export function setUpBackend(): LocalBackend {
  const backend = createLocalBackend();
  beforeEach(() => backend.controls.reset());
  afterAll(() => backend.close());
  return backend;
}
