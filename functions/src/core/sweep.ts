import type { CollectionPath, DocumentQuery, EpochMs } from '@bulbit/domain';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from './dependencies';

const PAGE_SIZE = 50;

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

    let page: T[] = [];
    do {
      const last = page.at(-1);
      page = await dependencies.database.list<T>({
        collection,
        where: [...where, [dueField, '<=', cutoff]],
        orderBy: [
          [dueField, 'asc'],
          ['__name__', 'asc'],
        ],
        startAfter: last && [last[dueField], last.id],
        limit: PAGE_SIZE,
      });
      // Due documents can share a parent, and concurrent transactions on one parent wait for each other.
      for (const document of page) await handleDocument(document);
    } while (page.length === PAGE_SIZE);
    return result;
  }

  return { name, intervalMinutes, run };
}
