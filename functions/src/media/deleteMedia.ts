import { MEDIA_KINDS, MEDIA_VARIANTS, type MediaKey } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocument } from '../core/paging';
import { defineSweep, SWEEP_CONCURRENCY } from '../core/sweep';
import { runTransaction, type Transaction } from '../core/transaction';
import { createBlobStorage } from './blobStorage';
import { getBlobName, getMediaPath, MEDIA_RECORDS } from './mediaRecord';

/** A catalog picture belongs to the catalog, and outlives the operator who uploaded it. */
const PERSONAL_KINDS = MEDIA_KINDS.filter((kind) => kind !== 'material');

/** Succeeds for a missing key. The record goes last, so an interrupted deletion can be repeated. */
export async function deleteMedia({ database }: Dependencies, keys: MediaKey[]): Promise<void> {
  const storage = createBlobStorage(database);
  await Promise.all(
    keys.map(async (key) => {
      await Promise.all(MEDIA_VARIANTS.map((variant) => storage.delete(getBlobName(key, variant))));
      await database.firestore.doc(getMediaPath(key)).delete();
    }),
  );
}

/** Marks the photos as expired first, so that the sweep deletes them if the deletion after the commit fails. */
export async function deleteMediaAfterCommit(transaction: Transaction, keys: MediaKey[]): Promise<void> {
  for (const path of keys.map(getMediaPath)) {
    if (await transaction.find(path))
      transaction.update(path, { is_stored: false, expires_at: transaction.now });
  }
  transaction.afterCommit((dependencies) => deleteMedia(dependencies, keys));
}

export function deleteUserMedia(dependencies: Dependencies, userId: string): Promise<void> {
  return forEachDocument(
    dependencies.database,
    {
      collection: MEDIA_RECORDS,
      where: [
        ['owner_id', '==', userId],
        ['kind', 'in', PERSONAL_KINDS],
      ],
    },
    ({ id }) => deleteMedia(dependencies, [id]),
  );
}

export const deleteUnattachedMedia = defineSweep({
  name: 'deleteUnattachedMedia',
  intervalMinutes: 60,
  collection: MEDIA_RECORDS,
  dueField: 'expires_at',
  concurrency: SWEEP_CONCURRENCY,
  async handle({ id }, dependencies) {
    const isExpired = await runTransaction(dependencies, async (transaction) => {
      const record = await transaction.find(getMediaPath(id));
      if (!record || record.expires_at === null || record.expires_at > transaction.now) return false;
      // From this commit on, `attachMedia` refuses the key.
      transaction.update(getMediaPath(id), { is_stored: false });
      return true;
    });
    if (isExpired) await deleteMedia(dependencies, [id]);
  },
});
