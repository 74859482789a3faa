import { SECOND_MS, type DocumentPath } from '@bulbit/domain';

import type { Backend } from '../core/backend';

const READ_TIMEOUT_MS = 2 * SECOND_MS;

/** Reads a document once. It resolves with null on an error, and with the cached copy after the timeout. */
export async function findDocument<T>(backend: Backend, path: DocumentPath<T>): Promise<T | null> {
  let document: T | null = null;
  let unsubscribe: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise<void>((resolve) => {
    timer = setTimeout(resolve, READ_TIMEOUT_MS);
    unsubscribe = backend.watchDocument(path, {
      onData(data, isFromCache) {
        document = data;
        if (!isFromCache) resolve();
      },
      onError: () => resolve(),
    });
  });
  clearTimeout(timer);
  unsubscribe?.();
  return document;
}
