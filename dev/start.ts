import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { EXPO_ENVIRONMENT } from '../scripts/expo';
import { connectControls } from './emulators/connectControls';
import { forwardPorts, getLanAddress } from './emulators/forwardPorts';
import { LOOPBACK_HOST, PORTS } from './emulators/settings';
import { startEmulators } from './emulators/startEmulators';
import { seedMarketplace } from './seed';

const SWEEP_INTERVAL_MS = 30_000;

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean', default: false }, 'device-media': { type: 'boolean', default: false } },
});
const publicHost = options.lan ? getLanAddress() : LOOPBACK_HOST;

console.log('Starting the Firebase emulators…');
const stopEmulators = await startEmulators({ publicHost, isVerbose: true });
if (options.lan) forwardPorts(publicHost);

console.log('Seeding sample data, in which one refund fails on purpose…');
const controls = connectControls();
await seedMarketplace(controls);

const shutdown = new AbortController();
process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

/** The emulator never fires schedules. */
async function runSweepsUntilShutdown(): Promise<void> {
  while (await sleep(SWEEP_INTERVAL_MS, true, { signal: shutdown.signal }).catch(() => false)) {
    await controls.runSweeps().catch(console.error);
  }
}

function startExpo(directory: string, expoOptions: string[], isInteractive: boolean): Promise<unknown> {
  return execa('expo', ['start', ...expoOptions], {
    cwd: directory,
    env: {
      ...EXPO_ENVIRONMENT,
      BROWSER: 'none',
      EXPO_PUBLIC_MEDIA_STORE: options['device-media'] ? 'device' : 'server',
    },
    preferLocal: true,
    reject: false,
    cancelSignal: shutdown.signal,
    stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
}

console.log(`Preview in a browser: http://localhost:${PORTS.preview}`);
const processes = [
  startExpo('dev/preview', ['--web', '--localhost', '--port', String(PORTS.preview)], false),
  startExpo('dev/phone', [options.lan ? '--lan' : '--localhost', '--port', String(PORTS.phone)], true),
];
void runSweepsUntilShutdown();

// The interactive Expo process takes Ctrl-C itself, so its exit stops the rest.
await Promise.race(processes);
shutdown.abort();
await Promise.all([...processes, stopEmulators()]);
