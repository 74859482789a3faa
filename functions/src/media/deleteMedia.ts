import { MEDIA_KINDS, MEDIA_VARIANTS, type MediaKey } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { defineSweep } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { createBlobStorage } from './blobStorage';
import { getBlobName, getMediaPath, MEDIA_RECORDS, type MediaRecord } from './mediaRecord';

const PAGE_SIZE = 20;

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

export async function deleteUserMedia(dependencies: Dependencies, userId: string): Promise<void> {
  let page: MediaRecord[];
  do {
    page = await dependencies.database.list({
      collection: MEDIA_RECORDS,
      where: [
        ['owner_id', '==', userId],
        ['kind', 'in', PERSONAL_KINDS],
      ],
      limit: PAGE_SIZE,
    });
    const keys = page.map((record) => record.id);
    await deleteMedia(dependencies, keys);
  } while (page.length === PAGE_SIZE);
}

export const deleteUnattachedMedia = defineSweep({
  name: 'deleteUnattachedMedia',
  intervalMinutes: 60,
  collection: MEDIA_RECORDS,
  dueField: 'expires_at',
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
