import {
  assertPhotoFile,
  canUploadMedia,
  DAY_MS,
  DURATIONS_MS,
  formatMediaKey,
  LIMITS,
  MEDIA_VARIANTS,
  Refusal,
  uploadMediaContract,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { consumeRateLimit, getRateLimitPath } from '../core/rateLimit';
import { runTransaction, type Transaction } from '../core/transaction';
import { createBlobStorage } from './blobStorage';
import { getBlobName, getMediaPath, type MediaRecord } from './mediaRecord';
import { renderVariants } from './renderVariants';
import { signValues } from './signature';

type MediaIdentity = Pick<MediaRecord, 'id' | 'owner_id' | 'kind'>;

/** Creates the record, or restarts the lifetime of an unattached one, which an old draft relies on. */
async function reserveRecord(transaction: Transaction, identity: MediaIdentity): Promise<MediaRecord> {
  const rateLimitKey = `upload:${identity.owner_id}`;
  await transaction.prefetch([getMediaPath(identity.id), getRateLimitPath(rateLimitKey)]);
  const existing = await transaction.find(getMediaPath(identity.id));
  if (existing?.expires_at === null) return existing;
  if (!existing?.is_stored) {
    await consumeRateLimit(transaction, {
      key: rateLimitKey,
      maxCount: LIMITS.uploadsPerDay,
      windowMs: DAY_MS,
      reason: 'upload_limit_reached',
    });
  }
  const record: MediaRecord = {
    ...identity,
    is_stored: existing?.is_stored ?? false,
    expires_at: transaction.now + DURATIONS_MS.unattachedMediaLifetime,
  };
  transaction.set(getMediaPath(identity.id), record);
  return record;
}

export const uploadMedia = defineCallable(uploadMediaContract, async ({ id, kind, base64 }, context) => {
  const { user, settings, database } = context;
  if (!canUploadMedia(user.role, kind)) throw new Refusal('forbidden');
  const bytes = Buffer.from(base64, 'base64');
  // The decoder reads many more formats, and none of them may reach it.
  assertPhotoFile(bytes);

  // The key derives from the client id and the caller, so a repeat finds its own record and nobody else's.
  const key = formatMediaKey(user.id, kind, signValues(settings, 'key', [user.id, kind, id]));
  const record = await runTransaction(context, (transaction) =>
    reserveRecord(transaction, { id: key, owner_id: user.id, kind }),
  );
  if (record.is_stored) return { key };

  const blobs = await renderVariants(bytes, kind);
  const storage = createBlobStorage(database);
  await Promise.all(
    MEDIA_VARIANTS.map((variant) => storage.write(getBlobName(key, variant), blobs[variant])),
  );
  await runTransaction(context, async (transaction) => {
    const current = (await transaction.find(getMediaPath(key))) ?? record;
    transaction.set(getMediaPath(key), { ...current, is_stored: true });
  });
  return { key };
});
