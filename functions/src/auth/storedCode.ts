import { createHmac } from 'node:crypto';

import type { CollectionPath, Contact, EpochMs } from '@bulbit/domain';

import type { Settings } from '../core/dependencies';
import { defineExpirySweep } from '../core/sweep';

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

export const deleteExpiredCodes = defineExpirySweep('deleteExpiredCodes', SIGN_IN_CODES);
