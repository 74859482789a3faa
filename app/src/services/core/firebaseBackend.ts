import {
  SECOND_MS,
  type Contract,
  type ContractInput,
  type ContractOutput,
  type DocumentPath,
  type DocumentQuery,
} from '@bulbit/domain';
import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  updateDoc,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';

import type { Backend, SnapshotListener } from './backend';
import { convertToRefusal, throwRefusal } from './firebaseErrors';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function buildQuery<T>(firestore: Firestore, source: DocumentQuery<T>): Query {
  return query(
    collection(firestore, source.collection),
    ...(source.where ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(source.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(source.startAfter ? [startAfter(...source.startAfter)] : []),
    limit(source.limit),
  );
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  let pendingReconnect: Promise<void> | null = null;

  return {
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwRefusal);
    },
    signOut: () => signOut(auth),
    async refreshRoleClaim(role) {
      const token = await auth.currentUser?.getIdTokenResult().catch(throwRefusal);
      if (token?.claims.role !== role) await auth.currentUser?.getIdToken(true).catch(throwRefusal);
    },

    async call<C extends Contract>({ name, timeoutMs = DEFAULT_TIMEOUT_MS }: C, input: ContractInput<C>) {
      const result = await httpsCallable(functions, name, { timeout: timeoutMs })(input).catch(throwRefusal);
      return result.data as ContractOutput<C>;
    },

    watchDocument: <T>(path: DocumentPath<T>, { onData, onError }: SnapshotListener<T | null>) =>
      onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        (snapshot) => onData((snapshot.data() as T) ?? null, snapshot.metadata.fromCache),
        (error) => onError(convertToRefusal(error)),
      ),
    watchQuery<T>(source: DocumentQuery<T>, { onData, onError }: SnapshotListener<T[]>) {
      // An unchanged document keeps its object, so that its memoized row does not render again.
      const documentsById = new Map<string, T>();
      return onSnapshot(
        buildQuery(firestore, source),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') documentsById.delete(change.doc.id);
            else documentsById.set(change.doc.id, change.doc.data() as T);
          }
          onData(
            snapshot.docs.map(({ id }) => documentsById.get(id) as T),
            snapshot.metadata.fromCache,
          );
        },
        (error) => onError(convertToRefusal(error)),
      );
    },
    async listDocuments<T>(source: DocumentQuery<T>) {
      // A server read fails at once while `reconnect` has the network disabled.
      await pendingReconnect;
      const snapshot = await getDocsFromServer(buildQuery(firestore, source)).catch(throwRefusal);
      return snapshot.docs.map((document) => document.data() as T);
    },

    setDocument: (path, document) => setDoc(doc(firestore, path), document).catch(throwRefusal),
    updateDocument: (path, changes: object) => updateDoc(doc(firestore, path), changes).catch(throwRefusal),
    deleteDocument: (path) => deleteDoc(doc(firestore, path)).catch(throwRefusal),

    // Firestore fails an internal assertion when it is enabled twice, so overlapping calls share one restart.
    reconnect: () =>
      (pendingReconnect ??= disableNetwork(firestore)
        .then(() => enableNetwork(firestore))
        .finally(() => (pendingReconnect = null))),
  };
}
