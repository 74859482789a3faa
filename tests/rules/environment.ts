import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/settings';
import { DOCUMENTS, ROLES_BY_IDENTITY } from './fixtures';

/** Loads `firestore.rules` and the fixtures into a project of the test file's own. */
export function setUpRules() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const clients = new Map();
  let environment;

  function writeDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(documentsByPath)) batch.set(firestore.doc(path), data);
      await batch.commit();
    });
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
    for (const [identity, role] of Object.entries(ROLES_BY_IDENTITY)) {
      const context = role
        ? environment.authenticatedContext(identity, { role })
        : environment.unauthenticatedContext();
      clients.set(identity, context.firestore());
    }
    await writeDocuments(DOCUMENTS);
  });
  afterAll(() => environment.cleanup());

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
