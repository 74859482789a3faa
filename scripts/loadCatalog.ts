import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Contract, ContractOutput } from '@bulbit/domain';
import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { CALLABLES } from '../functions/src/areas';
import { createDatabase } from '../functions/src/core/database';
import type { Dependencies } from '../functions/src/core/dependencies';
import { importCatalog } from './importCatalog';

const USAGE = `Usage: MEDIA_SECRET=... npm run load-catalog -- --project PROJECT_ID --operator USER_ID --file CATALOG.json --pictures DIRECTORY
DIRECTORY holds <id>.png, <id>.jpg or <id>.jpeg for each item.
Needs Application Default Credentials that may write Firestore.`;

const PICTURE_EXTENSIONS = ['png', 'jpg', 'jpeg'];

function requireValue(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is missing.\n${USAGE}`);
  return value;
}

function readPicture(directory: string, id: string): Promise<Buffer> {
  const filePath = PICTURE_EXTENSIONS.map((extension) => path.join(directory, `${id}.${extension}`)).find(
    existsSync,
  );
  if (!filePath) throw new Error(`The item with id=${id} has no picture in directory=${directory}`);
  return readFile(filePath);
}

/** The upload and catalog handlers use only the database, the clock and `mediaSecret`. */
function createDependencies(app: App, mediaSecret: string): Dependencies {
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock: { getTime: Date.now },
    settings: { mediaSecret, codeSecret: '', functionsUrl: '', platformFeePercent: 0 },
    codeSender: { send: () => Promise.reject(new Error('loadCatalog has no code sender')) },
    paymentGateway: null,
    pushSender: null,
  };
}

async function runScript(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { project: stringOption, operator: stringOption, file: stringOption, pictures: stringOption },
  });
  const projectId = requireValue('--project', values.project);
  const caller = { uid: requireValue('--operator', values.operator), ipAddress: '' };
  const pictureDirectory = requireValue('--pictures', values.pictures);
  const mediaSecret = requireValue('MEDIA_SECRET', process.env.MEDIA_SECRET);
  const entries: unknown = JSON.parse(await readFile(requireValue('--file', values.file), 'utf8'));

  const app = initializeApp({ projectId });
  const dependencies = createDependencies(app, mediaSecret);
  async function callHandler<C extends Contract>({ name }: C, input: unknown): Promise<ContractOutput<C>> {
    const callable = CALLABLES.find(({ contract }) => contract.name === name);
    if (!callable) throw new Error(`No callable has name=${name}`);
    return (await callable.invoke(dependencies, caller, input)) as ContractOutput<C>;
  }

  try {
    const source = { entries, readPicture: (id: string) => readPicture(pictureDirectory, id) };
    const materials = await importCatalog(source, callHandler);
    console.log(`Saved ${materials.length} materials.`);
  } finally {
    await deleteApp(app);
  }
}

await runScript().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
