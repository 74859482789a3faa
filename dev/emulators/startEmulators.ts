import { writeFile } from 'node:fs/promises';

import { build } from 'esbuild';
import { execa } from 'execa';

import { getBundleOptions, writeBundleManifest } from '../../scripts/functionsBundle';
import { checkPrerequisites } from './prerequisites';
import { EMULATOR_ENVIRONMENT, LOOPBACK_HOST, PORTS, PROJECT_ID } from './settings';

const BUNDLE_DIRECTORY = `.cache/functions-${PORTS.functions}`;
/** The CLI accepts only paths below the directory of its configuration file. */
const CONFIG_PATH = `.emulators-${PORTS.hub}.json`;
const ROUTINE_OUTPUT =
  /Beginning execution|Finished "|Callable request verification|function (initialized|ignored)|refusing to/i;

async function writeConfig(): Promise<void> {
  const bind = (port: number): object => ({ host: LOOPBACK_HOST, port });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: BUNDLE_DIRECTORY },
    emulators: {
      auth: bind(PORTS.auth),
      firestore: { ...bind(PORTS.firestore), websocketPort: PORTS.firestoreWebSocket },
      functions: bind(PORTS.functions),
      hub: bind(PORTS.hub),
      logging: bind(PORTS.logging),
      eventarc: bind(PORTS.eventarc),
      tasks: bind(PORTS.tasks),
      ui: { enabled: false },
      // Each functions test file has its own project.
      singleProjectMode: false,
    },
  };
  await writeFile(CONFIG_PATH, JSON.stringify(config));
}

interface EmulatorOptions {
  /** The host that signed media URLs and checkout URLs name. */
  publicHost?: string;
  /** Prints the functions' output after start-up too. */
  isVerbose?: boolean;
}

/** Bundles the dev functions, starts the emulators, and resolves to the function that stops them. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<() => Promise<void>> {
  await checkPrerequisites();
  await writeConfig();
  await writeBundleManifest(BUNDLE_DIRECTORY, '20');
  await build(getBundleOptions('dev/functions/index.ts', BUNDLE_DIRECTORY));

  const { METADATA_SERVER_DETECTION, FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH } = EMULATOR_ENVIRONMENT;
  // --inspect-functions runs every function in one process, so the fakes and the clock share their state.
  const emulators = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      CONFIG_PATH,
      '--inspect-functions',
      String(PORTS.debugger),
    ],
    {
      env: {
        METADATA_SERVER_DETECTION,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        PUBLIC_HOST: options.publicHost ?? LOOPBACK_HOST,
      },
      all: true,
      buffer: false,
      reject: false,
      stdin: 'ignore',
      killSignal: 'SIGINT',
      forceKillAfterDelay: 20_000,
    },
  );

  await new Promise<void>((resolve, reject) => {
    const startupLines: string[] = [];
    let isReady = false;
    void (async () => {
      for await (const line of emulators.iterable({ from: 'all' })) {
        if (!isReady) startupLines.push(line);
        else if (options.isVerbose && !ROUTINE_OUTPUT.test(line)) console.log(line);
        if (line.includes('All emulators ready')) {
          isReady = true;
          resolve();
        }
      }
      reject(new Error(`The emulators stopped during start-up:\n${startupLines.join('\n')}`));
    })();
  });

  return async () => {
    emulators.kill();
    await emulators;
  };
}
