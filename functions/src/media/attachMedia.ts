import { parseMediaKey, Refusal, type MediaKey, type MediaKind } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { getMediaPath } from './mediaRecord';

/** Refuses keys that are missing or not `ownerId`'s own of this `kind`, and keeps the rest from being swept. */
export async function attachMedia(
  transaction: Transaction,
  { keys, ownerId, kind }: { keys: MediaKey[]; ownerId: string; kind: MediaKind },
): Promise<void> {
  for (const key of keys) {
    const parsed = parseMediaKey(key);
    if (parsed?.ownerId !== ownerId || parsed.kind !== kind) throw new Refusal('forbidden');
    const record = await transaction.find(getMediaPath(key));
    if (!record?.is_stored) throw new Refusal('photo_unavailable');
    transaction.update(getMediaPath(key), { expires_at: null });
  }
}
