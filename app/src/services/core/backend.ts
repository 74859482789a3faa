import type {
  Contract,
  ContractInput,
  ContractOutput,
  DocumentPath,
  DocumentQuery,
  Role,
} from '@bulbit/domain';

export type Unsubscribe = () => void;

export interface SnapshotListener<T> {
  /** `isFromCache` is true until the server has confirmed the data. */
  onData(data: T, isFromCache: boolean): void;
  onError(error: unknown): void;
}

/** The app's whole use of Firebase. Every failure is a `Refusal`. */
export interface Backend {
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Fetches a new ID token unless the current one has `role`. */
  refreshRoleClaim(role: Role): Promise<void>;

  call<C extends Contract>(contract: C, input: ContractInput<C>): Promise<ContractOutput<C>>;

  watchDocument<T>(path: DocumentPath<T>, listener: SnapshotListener<T | null>): Unsubscribe;
  watchQuery<T>(query: DocumentQuery<T>, listener: SnapshotListener<T[]>): Unsubscribe;
  /** Reads from the server, so it fails while offline. */
  listDocuments<T>(query: DocumentQuery<T>): Promise<T[]>;

  /** Listeners see a write at once. Its promise stays pending while offline. */
  setDocument<T extends object>(path: DocumentPath<T>, document: NoInfer<T>): Promise<void>;
  updateDocument<T extends object>(path: DocumentPath<T>, changes: Partial<NoInfer<T>>): Promise<void>;
  deleteDocument(path: DocumentPath<unknown>): Promise<void>;

  /** Restarts Firestore's streams, which can stall silently in the background. Listeners stay subscribed. */
  reconnect(): Promise<void>;
}
