import type { MediaKey, MediaKind } from '@bulbit/domain';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Refuses keys that are missing or not `ownerId`'s own of this `kind`, and keeps the rest from being swept. */
export async function attachMedia(
  transaction: Transaction,
  media: { keys: MediaKey[]; ownerId: string; kind: MediaKind },
): Promise<void> {}
