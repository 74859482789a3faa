import { Refusal } from '@bulbit/domain';
import { disableNetwork, type Firestore } from 'firebase/firestore';

import type { Backend, SnapshotListener, Unsubscribe } from '../../app/src/services/core/backend';
import type { WatchConnection } from '../../app/src/services/core/connection';

/**
 * - `offline`: the device reports no connection.
 * - `stalled`: new reads and calls never answer, and open listeners receive nothing until a reconnect.
 * - `failing`: new reads and calls fail.
 * - `losing_replies`: calls reach the server, and their replies are lost.
 */
export type NetworkMode = 'online' | 'offline' | 'stalled' | 'failing' | 'losing_replies';

export interface NetworkFaults {
  backend: Backend;
  watchConnection: WatchConnection;
  setMode(mode: NetworkMode): Promise<void>;
}

function isDisconnected(mode: NetworkMode): boolean {
  return mode === 'offline' || mode === 'stalled';
}

export function createNetworkFaults(
  backend: Backend,
  firestore: Firestore,
  watchConnection: WatchConnection,
): NetworkFaults {
  let mode: NetworkMode = 'online';
  const connectionListeners = new Set<(isOnline: boolean) => void>();

  async function sendRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    if (mode === 'stalled') return new Promise(() => {});
    if (mode === 'offline' || mode === 'failing') throw new Refusal('unreachable');
    const result = await send();
    if (mode !== 'online') throw new Refusal('unreachable');
    return result;
  }

  function startListener<T>(listener: SnapshotListener<T>, start: () => Unsubscribe): Unsubscribe {
    if (mode !== 'stalled' && mode !== 'failing') return start();
    if (mode === 'failing') listener.onError(new Refusal('internal'));
    return () => {};
  }

  return {
    backend: {
      ...backend,
      call: (contract, input) => sendRequest(() => backend.call(contract, input)),
      listDocuments: (query) => sendRequest(() => backend.listDocuments(query)),
      watchDocument: (path, listener) => startListener(listener, () => backend.watchDocument(path, listener)),
      watchQuery: (query, listener) => startListener(listener, () => backend.watchQuery(query, listener)),
      reconnect: async () => (mode === 'offline' ? undefined : backend.reconnect()),
    },
    watchConnection(listener) {
      connectionListeners.add(listener);
      const unsubscribe = watchConnection((isOnline) => listener(isOnline && mode !== 'offline'));
      return () => {
        connectionListeners.delete(listener);
        unsubscribe();
      };
    },
    async setMode(nextMode) {
      const wasDisconnected = isDisconnected(mode);
      mode = nextMode;
      if (isDisconnected(mode)) await disableNetwork(firestore);
      else if (wasDisconnected) await backend.reconnect();
      for (const listener of connectionListeners) listener(mode !== 'offline');
    },
  };
}
