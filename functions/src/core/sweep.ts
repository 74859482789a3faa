import { getDocumentPath, type CollectionPath, type DocumentQuery, type EpochMs } from '@bulbit/domain';
import { limitAsync } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from './dependencies';
import { forEachDocument } from './paging';
import { runTransaction } from './transaction';

export const SWEEP_PAGE_SIZE = 200;

/** The `concurrency` of a sweep whose handlers rarely or never write the same document. */
export const SWEEP_CONCURRENCY = 20;

export interface SweepResult {
  handledCount: number;
  failedCount: number;
}

export interface Sweep {
  name: string;
  intervalMinutes: number;
  run(dependencies: Dependencies): Promise<SweepResult>;
}

interface SweepDefinition<T> {
  name: string;
  intervalMinutes: number;
  collection: CollectionPath<T>;
  where?: DocumentQuery<T>['where'];
  /** A document is due when this field is at most `getCutoff(now)`. Null is never due. */
  dueField: keyof NoInfer<T> & string;
  /** Defaults to the current time. */
  getCutoff?: (now: EpochMs) => number | string;
  /** How many documents are handled at once. The default, 1, suits handlers that write a shared document. */
  concurrency?: number;
  /** Must read the document again in a transaction, because it can change after the page was read. */
  handle(document: NoInfer<T>, dependencies: Dependencies): Promise<unknown>;
}

/**
 * Defines a scheduled function that holds one page of due documents at a time. A document that fails or is
 * not reached stays due, so the next run resumes with it.
 */
export function defineSweep<T extends { id: string }>(definition: SweepDefinition<T>): Sweep {
  const { name, intervalMinutes, collection, where = [], dueField, getCutoff = (now) => now } = definition;

  async function run(dependencies: Dependencies): Promise<SweepResult> {
    const cutoff = getCutoff(dependencies.clock.getTime());
    const result: SweepResult = { handledCount: 0, failedCount: 0 };

    async function handleDocument(document: T): Promise<void> {
      try {
        await definition.handle(document, dependencies);
        result.handledCount += 1;
      } catch (error) {
        result.failedCount += 1;
        logger.error(`Sweep ${name} failed for ${collection}/${document.id}`, error);
      }
    }

    await forEachDocument<T>(
      dependencies.database,
      {
        collection,
        where: [...where, [dueField, '<=', cutoff]],
        sortFields: [dueField],
        pageSize: SWEEP_PAGE_SIZE,
      },
      limitAsync(handleDocument, definition.concurrency ?? 1),
    );
    return result;
  }

  return { name, intervalMinutes, run };
}

/** Defines an hourly sweep that deletes each document of `collection` once its `expires_at` has passed. */
export function defineExpirySweep(
  name: string,
  collection: CollectionPath<{ id: string; expires_at: EpochMs }>,
): Sweep {
  return defineSweep({
    name,
    intervalMinutes: 60,
    collection,
    dueField: 'expires_at',
    concurrency: SWEEP_CONCURRENCY,
    handle: ({ id }, dependencies) =>
      runTransaction(dependencies, async (transaction) => {
        const path = getDocumentPath(collection, id);
        const document = await transaction.find(path);
        if (document && document.expires_at <= transaction.now) transaction.delete(path);
      }),
  });
}
