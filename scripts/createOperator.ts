import { parseArgs } from 'node:util';

import { LIMITS, nameSchema, parseContact } from '@bulbit/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createOperator } from '../functions/src/account/createOperator';
import { createDatabase } from '../functions/src/core/database';

const USAGE = `Usage: npm run create-operator -- --project PROJECT_ID --contact PHONE_OR_EMAIL --name NAME
Needs Application Default Credentials that may write Firestore and manage Authentication users.`;

async function runScript(): Promise<void> {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, contact: { type: 'string' }, name: { type: 'string' } },
  });
  const contact = parseContact(values.contact ?? '');
  const name = nameSchema.safeParse(values.name).data;
  if (!values.project) throw new Error(`--project is missing.\n${USAGE}`);
  if (!contact) throw new Error(`--contact must be a Korean mobile number or an e-mail address.\n${USAGE}`);
  if (!name) throw new Error(`--name must have 1 to ${LIMITS.nameLength} characters.\n${USAGE}`);

  const app = initializeApp({ projectId: values.project });
  try {
    const dependencies = {
      auth: getAuth(app),
      database: createDatabase(getFirestore(app)),
      clock: { getTime: Date.now },
    };
    const operator = await createOperator(dependencies, contact, name);
    console.log(`The operator with id=${operator.id} can sign in with ${contact.value}.`);
  } finally {
    await deleteApp(app);
  }
}

await runScript().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
