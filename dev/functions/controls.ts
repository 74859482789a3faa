import { randomInt } from 'node:crypto';

import type {
  Contract,
  ContractInput,
  ContractOutput,
  DocumentPath,
  DocumentQuery,
  EpochMs,
  Role,
  User,
} from '@bulbit/domain';

import { createProfile } from '../../functions/src/account/createProfile';
import { CALLABLES, SWEEPS } from '../../functions/src/areas';
import type { CodeMessage } from '../../functions/src/auth/codeSender';
import { buildQuery } from '../../functions/src/core/database';
import { EMULATOR_ENVIRONMENT, LOOPBACK_HOST } from '../emulators/settings';
import type { FakeGateway } from '../fakes/gateway';
import type { RecordedPush } from '../fakes/pushSender';
import type { DevEnvironment } from './environment';

type UserOverrides = Partial<Pick<User, 'display_name' | 'phone' | 'email' | 'language'>>;

interface CoreControls {
  createUser(role: Role, overrides?: UserOverrides): Promise<User>;
  createSignInToken(userId: string): Promise<string>;
  /** Runs the real handler, with its access and input checks, as `user` or signed out. */
  call<C extends Contract>(
    user: { id: string } | null,
    contract: C,
    input: ContractInput<C>,
  ): Promise<ContractOutput<C>>;
  /** Runs every scheduled function once, and throws if a document fails. */
  runSweeps(): Promise<void>;
  getTime(): Promise<EpochMs>;
  setTime(epochMs: EpochMs): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  listCodes(): Promise<CodeMessage[]>;
  listPushes(): Promise<RecordedPush[]>;
  setPushFailing(isFailing: boolean): Promise<void>;
  getReadCount(): Promise<number>;
  find<T>(path: DocumentPath<T>): Promise<T | null>;
  get<T>(path: DocumentPath<T>): Promise<T>;
  /** Reads past the read counter and the index check. */
  list<T>(query: Omit<DocumentQuery<T>, 'limit'>): Promise<T[]>;
  /** Merges fields into documents, for states that are too large to build through the handlers. */
  write(documentsByPath: Record<string, object>): Promise<void>;
  /** Deletes all documents and Auth users, and sets the clock to the system time. */
  reset(): Promise<void>;
}

/** What tests, seed data and the dev menu can do to a backend, in this process or over HTTP. */
export type Controls = CoreControls & FakeGateway['controls'];

const DEFAULT_NAMES: Record<Role, string> = { customer: '김서연', pro: '박정호', operator: '이운영' };
const LIST_LIMIT = 100_000;

export function createControls(environment: DevEnvironment): Controls {
  const { projectId, dependencies, clock, codeSender, pushSender, fakeGateway, usage } = environment;
  const { auth, database } = dependencies;

  return {
    ...fakeGateway.controls,
    async createUser(role, overrides = {}) {
      const { phone = `+8210${randomInt(20_000_000, 100_000_000)}`, email = null } = overrides;
      const { uid } = await auth.createUser({
        phoneNumber: phone ?? undefined,
        email: email ?? undefined,
        emailVerified: email !== null,
      });
      const defaults = { display_name: DEFAULT_NAMES[role], language: 'ko' } as const;
      return createProfile(dependencies, { ...defaults, ...overrides, id: uid, role, phone, email });
    },
    createSignInToken: (userId) => auth.createCustomToken(userId),
    async call<C extends Contract>(user: { id: string } | null, { name }: C, input: ContractInput<C>) {
      const callable = CALLABLES.find(({ contract }) => contract.name === name);
      if (!callable) throw new Error(`No callable has name=${name}`);
      const caller = { uid: user?.id ?? null, ipAddress: LOOPBACK_HOST };
      return (await callable.invoke(dependencies, caller, input)) as ContractOutput<C>;
    },
    async runSweeps() {
      for (const sweep of SWEEPS) {
        const { failedCount } = await sweep.run(dependencies);
        if (failedCount > 0) throw new Error(`Sweep ${sweep.name} ended with failedCount=${failedCount}`);
      }
    },
    getTime: async () => clock.getTime(),
    setTime: async (epochMs) => clock.setTime(epochMs),
    advanceClock: async (durationMs) => clock.setTime(clock.getTime() + durationMs),
    listCodes: async () => codeSender.messages,
    listPushes: async () => pushSender.pushes,
    async setPushFailing(isFailing) {
      pushSender.isFailing = isFailing;
    },
    getReadCount: async () => usage.readCount,
    find: database.find,
    get: database.get,
    async list<T>(query: Omit<DocumentQuery<T>, 'limit'>) {
      const snapshot = await buildQuery<T>(database.firestore, { ...query, limit: LIST_LIMIT }).get();
      return snapshot.docs.map((document) => document.data() as T);
    },
    async write(documentsByPath) {
      const batch = database.firestore.batch();
      for (const [path, fields] of Object.entries(documentsByPath)) {
        batch.set(database.firestore.doc(path), fields, { merge: true });
      }
      await batch.commit();
    },
    async reset() {
      const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = EMULATOR_ENVIRONMENT;
      const projectPath = `emulator/v1/projects/${projectId}`;
      const options = { method: 'DELETE', headers: { Authorization: 'Bearer owner' } };
      await fetch(`http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`, options);
      await fetch(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`, options);
      clock.setTime(Date.now());
      codeSender.messages.length = 0;
      pushSender.pushes.length = 0;
      pushSender.isFailing = false;
      pushSender.invalidTokens.clear();
      await fakeGateway.controls.resetGateway();
    },
  };
}
