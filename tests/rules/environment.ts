import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import { afterAll, beforeAll } from 'vitest';

import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/settings';
import { DOCUMENTS, ROLES_BY_IDENTITY } from './fixtures';

/** Uses the REST client, because the emulator's gRPC listen stream sometimes sends a corrupt frame. */
function createClient(projectId, mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, { mockUserToken });
  return firestore;
}

/** Loads `firestore.rules` and the fixtures into a project of the test file's own. */
export function setUpRules() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const clients = new Map();
  // The emulator exempts this token from the rules.
  const adminClient = createClient(projectId, 'owner');
  let environment;

  async function writeDocuments(documentsByPath) {
    const batch = writeBatch(adminClient);
    for (const [path, data] of Object.entries(documentsByPath)) batch.set(doc(adminClient, path), data);
    await batch.commit();
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
    for (const [identity, role] of Object.entries(ROLES_BY_IDENTITY)) {
      clients.set(identity, createClient(projectId, role ? { sub: identity, role } : undefined));
    }
    await writeDocuments(DOCUMENTS);
  });
  afterAll(async () => {
    await Promise.all([adminClient, ...clients.values()].map(({ app }) => deleteApp(app)));
    await environment.cleanup();
  });

  async function isAllowed(identity, operate) {
    try {
      await operate(clients.get(identity));
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      return false;
    }
  }

  return {
    writeDocuments,
    isAllowed,
    /** Tries `operate` as every identity, and returns those that the rules allow. */
    async listAllowed(operate) {
      const identities = [...clients.keys()];
      const results = await Promise.all(identities.map((identity) => isAllowed(identity, operate)));
      return identities.filter((_, index) => results[index]).sort();
    },
    async getCoverage() {
      const response = await fetch(
        `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:ruleCoverage`,
      );
      return response.json();
    },
  };
}
