import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createControls, type Controls } from '../functions/controls';
import { createDevEnvironment, type DevEnvironment } from '../functions/environment';
import { EMULATOR_ENVIRONMENT } from './settings';

export interface LocalBackend extends DevEnvironment {
  controls: Controls;
  close(): Promise<void>;
}

/** Runs the handlers in this process, concurrently, on an empty project of the running emulators. */
export function createLocalBackend(): LocalBackend {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const environment = createDevEnvironment(app);
  const controls = createControls(environment);
  return {
    ...environment,
    controls,
    async close() {
      await controls.reset();
      await deleteApp(app);
    },
  };
}
