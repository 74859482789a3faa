import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';

import { uniq } from 'es-toolkit';

import appManifest from '../app/package.json';
import domainManifest from '../domain/package.json';

const OUTPUT_PATH = 'app/src/lib/account/licenses.json';
const FONTS = { Pretendard: 'Pretendard', 'Bebas Neue': 'BebasNeue', 'DM Mono': 'DMMono' };

interface License {
  name: string;
  license: string | null;
  text: string | null;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to the phone's width. */
async function readLicenseText(path: string): Promise<string> {
  const paragraphs = (await readFile(path, 'utf8')).trim().split(/\s*\n\s*\n\s*/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

async function readPackageLicense(name: string): Promise<License> {
  // npm keeps a package inside its workspace when the root has a conflicting peer.
  const directory = existsSync(`app/node_modules/${name}`)
    ? `app/node_modules/${name}`
    : `node_modules/${name}`;
  const { license } = JSON.parse(await readFile(`${directory}/package.json`, 'utf8')) as { license?: string };
  const fileName = (await readdir(directory)).sort().find((entry) => /^licen[sc]e/i.test(entry));
  const text = fileName ? await readLicenseText(`${directory}/${fileName}`) : null;
  return { name, license: license ?? null, text };
}

const packageNames = Object.keys({ ...appManifest.dependencies, ...domainManifest.dependencies })
  .filter((name) => !name.startsWith('@bulbit/'))
  .sort();
const libraries = await Promise.all(packageNames.map(readPackageLicense));
const fonts = await Promise.all(
  Object.entries(FONTS).map(async ([name, fileName]) => ({
    name,
    license: 'OFL-1.1',
    text: await readLicenseText(`app/assets/fonts/${fileName}-LICENSE.txt`),
  })),
);

// Many packages share one text, which is stored once.
const texts = uniq([...fonts, ...libraries].flatMap(({ text }) => text ?? []));
const indexTexts = (licenses: License[]): object[] =>
  licenses.map(({ name, license, text }) => ({
    name,
    license,
    text_index: text ? texts.indexOf(text) : null,
  }));

const output = { fonts: indexTexts(fonts), libraries: indexTexts(libraries), texts };
await writeFile(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
console.log(`Wrote ${fonts.length + libraries.length} licenses to ${OUTPUT_PATH}`);
