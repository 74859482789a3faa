import type { DocumentPath, EpochMs, UntypedQuery } from '@bulbit/domain';
import type { QuerySnapshot, Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { buildQuery, createReader, type Database, type Reader } from './database';
import type { Dependencies } from './dependencies';

type CommitTask = (dependencies: Dependencies) => Promise<void>;

/**
 * Firestore requires every read before the first write. This transaction holds its writes until the end,
 * so functions from several areas can take part in any order. A read returns a document with the held
 * writes applied; which documents a query matches depends on the stored state alone.
 */
export interface Transaction extends Reader {
  now: EpochMs;
  /** Reads the documents in one round trip. Later reads of them in this transaction cost none. */
  prefetch(paths: DocumentPath<unknown>[]): Promise<void>;
  set<T extends object>(path: DocumentPath<T>, document: NoInfer<T>): void;
  /** Replaces the given top-level fields of an existing document. */
  update<T extends object>(path: DocumentPath<T>, changes: Partial<NoInfer<T>>): void;
  delete(path: DocumentPath<unknown>): void;
  /** Defers a gateway or push call. Its failure is logged and does not fail the action. */
  afterCommit(task: CommitTask): void;
}

type BufferedWrite = { kind: 'set' | 'update'; data: object } | { kind: 'delete' };

function applyWrite(stored: object | undefined, write: BufferedWrite | undefined): object | undefined {
  if (!write) return stored;
  if (write.kind === 'delete') return undefined;
  return write.kind === 'set' ? write.data : stored && { ...stored, ...write.data };
}

function createTransactionReader(
  { firestore, onRead }: Database,
  transaction: FirestoreTransaction,
  writes: Map<string, BufferedWrite>,
): Reader & Pick<Transaction, 'prefetch'> {
  // A transaction locks what it reads, so a repeated read has the same result.
  const storedByPath = new Map<string, object | undefined>();
  const snapshotsByQuery = new Map<string, QuerySnapshot>();

  async function prefetch(paths: string[]): Promise<void> {
    const unreadPaths = [...new Set(paths)].filter((path) => !storedByPath.has(path));
    if (unreadPaths.length === 0) return;
    for (const path of unreadPaths) onRead(path, 1);
    const snapshots = await transaction.getAll(...unreadPaths.map((path) => firestore.doc(path)));
    for (const snapshot of snapshots) storedByPath.set(snapshot.ref.path, snapshot.data());
  }

  const reader = createReader(
    async (path) => {
      await prefetch([path]);
      return applyWrite(storedByPath.get(path), writes.get(path));
    },
    async (query) => {
      const key = JSON.stringify(query);
      let snapshot = snapshotsByQuery.get(key);
      if (!snapshot) {
        snapshot = await transaction.get(buildQuery(firestore, query));
        snapshotsByQuery.set(key, snapshot);
        onRead(query as UntypedQuery, Math.max(1, snapshot.size));
      }
      return snapshot.docs.flatMap(
        (document) => applyWrite(document.data(), writes.get(document.ref.path)) ?? [],
      );
    },
  );
  return { ...reader, prefetch };
}

/** Runs `work` atomically. `work` runs again after contention, so it must have no other side effect. */
export async function runTransaction<Result>(
  dependencies: Dependencies,
  work: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  const { database, clock } = dependencies;

  const { result, tasks } = await database.firestore.runTransaction(async (transaction) => {
    const writes = new Map<string, BufferedWrite>();
    const tasks: CommitTask[] = [];
    const result = await work({
      ...createTransactionReader(database, transaction, writes),
      now: clock.getTime(),
      set: (path, data) => writes.set(path, { kind: 'set', data }),
      update(path, changes) {
        const buffered = writes.get(path) ?? { kind: 'update', data: {} };
        if (buffered.kind !== 'delete')
          writes.set(path, { kind: buffered.kind, data: { ...buffered.data, ...changes } });
      },
      delete: (path) => writes.set(path, { kind: 'delete' }),
      afterCommit: (task) => tasks.push(task),
    });

    for (const [path, write] of writes) {
      const reference = database.firestore.doc(path);
      if (write.kind === 'delete') transaction.delete(reference);
      else if (write.kind === 'set') transaction.set(reference, write.data);
      else transaction.update(reference, write.data);
    }
    return { result, tasks };
  });

  await Promise.all(
    tasks.map((task) =>
      task(dependencies).catch((error) => logger.error('An afterCommit task failed', error)),
    ),
  );
  return result;
}
