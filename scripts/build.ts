import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { runExpoExport } from './expo';
import { getBundleOptions, writeBundleManifest } from './functionsBundle';

const APP_DIRECTORY = 'build/app';
const FUNCTIONS_DIRECTORY = 'build/functions';
const DEV_MODULE = /^(\.\.\/|\/)*dev\//;

async function listFiles(directory: string, extension: string): Promise<string[]> {
  const names = await readdir(directory, { recursive: true });
  return names.filter((name) => name.endsWith(extension)).map((name) => path.join(directory, name));
}

async function assertNoDevModules(directory: string): Promise<void> {
  const mapPaths = await listFiles(directory, '.map');
  if (mapPaths.length === 0) throw new Error(`No source map was found in directory=${directory}`);
  for (const mapPath of mapPaths) {
    const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
    const devModules = sources.filter((source) => DEV_MODULE.test(source));
    if (devModules.length > 0)
      throw new Error(`${mapPath} contains modules from dev/: ${devModules.join(', ')}`);
  }
}

await writeBundleManifest(FUNCTIONS_DIRECTORY, '24');
await build(getBundleOptions('functions/src/index.ts', FUNCTIONS_DIRECTORY));
await assertNoDevModules(FUNCTIONS_DIRECTORY);
// The Firebase CLI reads the functions' settings from the directory that it deploys.
if (existsSync('functions/.env')) await copyFile('functions/.env', `${FUNCTIONS_DIRECTORY}/.env`);

// Metro's cache holds the inlined EXPO_PUBLIC_ settings of an earlier build, so it is cleared.
await runExpoExport('app', [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--clear',
  '--output-dir',
  `../${APP_DIRECTORY}`,
]);
await assertNoDevModules(APP_DIRECTORY);

for (const bundlePath of [...(await listFiles(APP_DIRECTORY, '.hbc')), `${FUNCTIONS_DIRECTORY}/index.js`]) {
  console.log(`${((await stat(bundlePath)).size / 1e6).toFixed(2)} MB  ${bundlePath}`);
}
