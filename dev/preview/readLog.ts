import type { Backend } from '../../app/src/services/core/backend';

/** The documents that each listener and query has brought from the server, since the page loaded. */
export const readLog: { source: string; documentCount: number }[] = [];

export function logReads(backend: Backend): Backend {
  /** Logs a listener's first confirmed snapshot. Firestore bills one read for an empty result. */
  function createSnapshotLogger(source: string): (documentCount: number, isFromCache: boolean) => void {
    let isLogged = false;
    return (documentCount, isFromCache) => {
      if (isLogged || isFromCache) return;
      isLogged = true;
      readLog.push({ source, documentCount: Math.max(1, documentCount) });
    };
  }

  return {
    ...backend,
    watchDocument(path, listener) {
      const logSnapshot = createSnapshotLogger(path);
      return backend.watchDocument(path, {
        ...listener,
        onData(data, isFromCache) {
          logSnapshot(1, isFromCache);
          listener.onData(data, isFromCache);
        },
      });
    },
    watchQuery(query, listener) {
      const logSnapshot = createSnapshotLogger(query.collection);
      return backend.watchQuery(query, {
        ...listener,
        onData(data, isFromCache) {
          logSnapshot(data.length, isFromCache);
          listener.onData(data, isFromCache);
        },
      });
    },
    async listDocuments(query) {
      const documents = await backend.listDocuments(query);
      createSnapshotLogger(query.collection)(documents.length, false);
      return documents;
    },
  };
}
