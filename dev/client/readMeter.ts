import { getMediaUrlsContract, listFeedContract, type UntypedQuery } from '@bulbit/domain';

import type { Backend, SnapshotListener, Unsubscribe } from '../../app/src/services/core/backend';

export interface MeteredRead {
  /** A document's path, or a query. */
  target: string | UntypedQuery;
  documentCount: number;
}

/** The requests that the benchmark counts apart from a list's first page. */
type HeldKind = 'page' | 'pictures';

/** Counts the documents that the app reads from the server, for the benchmark. */
export interface ReadMeter {
  backend: Backend;
  /** The number of listeners, queries and calls that await their first answer. */
  getPendingCount(): number;
  /** Returns the reads since the last call. Later listeners share no target with earlier ones. */
  takeReads(): MeteredRead[];
  /** Sends the requests of `kind` that are held so far. */
  releaseRequests(kind: HeldKind): void;
  discardRequests(): void;
}

function getQueryKind({ startAfter }: Pick<UntypedQuery, 'startAfter'>): HeldKind | null {
  return startAfter ? 'page' : null;
}

function getCallKind(name: string, input: unknown): HeldKind | null {
  if (name === getMediaUrlsContract.name) return 'pictures';
  return name === listFeedContract.name && (input as { cursor?: unknown }).cursor ? 'page' : null;
}

/** With `isHolding`, a request of a `HeldKind` waits for `releaseRequests`. */
export function createReadMeter(backend: Backend, isHolding: boolean): ReadMeter {
  const reads: MeteredRead[] = [];
  const pendingRequests = new Set<object>();
  const heldRequests: Record<HeldKind, (() => void)[]> = { page: [], pictures: [] };
  let listenerCounts = new Map<string, number>();

  function startRequest(kind: HeldKind | null, start: () => void): void {
    if (kind && isHolding) heldRequests[kind].push(start);
    else start();
  }

  /** Firestore bills one read for an empty result. */
  function recordRead(target: MeteredRead['target'], data: unknown): void {
    reads.push({ target, documentCount: Array.isArray(data) ? Math.max(1, data.length) : 1 });
  }

  async function meterRequest<Result>(kind: HeldKind | null, send: () => Promise<Result>): Promise<Result> {
    await new Promise<void>((resolve) => startRequest(kind, resolve));
    const reply = send();
    pendingRequests.add(reply);
    return reply.finally(() => pendingRequests.delete(reply));
  }

  /** Equal listeners that are open together share one target, which is billed once. */
  function meterListener<T>(
    target: MeteredRead['target'],
    listener: SnapshotListener<T>,
    subscribe: (listener: SnapshotListener<T>) => Unsubscribe,
  ): Unsubscribe {
    const key = JSON.stringify(target);
    const counts = listenerCounts;
    const isBilled = !counts.get(key);
    const request = {};
    counts.set(key, (counts.get(key) ?? 0) + 1);
    pendingRequests.add(request);
    const unsubscribe = subscribe({
      onData(data, isFromCache) {
        if (!isFromCache && pendingRequests.delete(request) && isBilled) recordRead(target, data);
        listener.onData(data, isFromCache);
      },
      onError(error) {
        pendingRequests.delete(request);
        listener.onError(error);
      },
    });
    return () => {
      counts.set(key, (counts.get(key) ?? 1) - 1);
      pendingRequests.delete(request);
      unsubscribe();
    };
  }

  return {
    backend: {
      ...backend,
      watchDocument: (path, listener) =>
        meterListener(path, listener, (metered) => backend.watchDocument(path, metered)),
      watchQuery(query, listener) {
        let isStopped = false;
        let unsubscribe: Unsubscribe | undefined;
        startRequest(getQueryKind(query), () => {
          if (isStopped) return;
          unsubscribe = meterListener(query as UntypedQuery, listener, (metered) =>
            backend.watchQuery(query, metered),
          );
        });
        return () => {
          isStopped = true;
          unsubscribe?.();
        };
      },
      listDocuments: (query) =>
        meterRequest(getQueryKind(query), async () => {
          const documents = await backend.listDocuments(query);
          recordRead(query as UntypedQuery, documents);
          return documents;
        }),
      call: (contract, input) =>
        meterRequest(getCallKind(contract.name, input), () => backend.call(contract, input)),
    },
    getPendingCount: () => pendingRequests.size,
    takeReads() {
      listenerCounts = new Map();
      return reads.splice(0);
    },
    releaseRequests: (kind) => heldRequests[kind].splice(0).forEach((start) => start()),
    discardRequests: () => Object.values(heldRequests).forEach((requests) => requests.splice(0)),
  };
}
