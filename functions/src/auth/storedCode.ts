import { createHmac } from 'node:crypto';

import { getDocumentPath, type CollectionPath, type Contact, type EpochMs } from '@bulbit/domain';

import type { Settings } from '../core/dependencies';
import { defineSweep } from '../core/sweep';
import { runTransaction } from '../core/transaction';

/** Its id is the keyed hash of its destination, so a new code replaces the previous one. */
export interface StoredCode {
  id: string;
  code_hash: string;
  attempt_count: number;
  sent_at: EpochMs;
  expires_at: EpochMs;
}

export const SIGN_IN_CODES: CollectionPath<StoredCode> = 'sign_in_codes';

/** Without the secret, a stolen hash of a phone number or a 6-digit code would fall to enumeration. */
export function computeKeyedHash({ codeSecret }: Settings, text: string): string {
  return createHmac('sha256', codeSecret).update(text).digest('hex');
}

export function computeCodeHash(settings: Settings, contact: Contact, code: string): string {
  return computeKeyedHash(settings, `${contact.value}:${code}`);
}

export const deleteExpiredCodes = defineSweep({
  name: 'deleteExpiredCodes',
  intervalMinutes: 60,
  collection: SIGN_IN_CODES,
  dueField: 'expires_at',
  handle: ({ id }, dependencies) =>
    runTransaction(dependencies, async (transaction) => {
      const path = getDocumentPath(SIGN_IN_CODES, id);
      const stored = await transaction.find(path);
      if (stored && stored.expires_at <= transaction.now) transaction.delete(path);
    }),
});
