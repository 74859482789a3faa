import { mkdir, writeFile } from 'node:fs/promises';

import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';

import functionsManifest from '../functions/package.json';

/** The Functions runtime installs these; everything else is bundled. */
const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions', 'nodemailer', 'sharp'] as const;

export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: `${outputDirectory}/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    // The runtime deploys each export as a function, and the entry's default export holds them all.
    footer: { js: 'module.exports = module.exports.default;' },
    external: [...RUNTIME_PACKAGES],
  };
}

export async function writeBundleManifest(outputDirectory: string, nodeVersion: string): Promise<void> {
  const manifest = {
    name: 'bulbit-functions',
    private: true,
    main: 'index.js',
    engines: { node: nodeVersion },
    dependencies: pick(functionsManifest.dependencies, RUNTIME_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(`${outputDirectory}/package.json`, JSON.stringify(manifest, null, 2));
}
