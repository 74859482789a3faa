import { timingSafeEqual } from 'node:crypto';

import { getDocumentPath, LIMITS, Refusal, verifyCodeContract } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { runTransaction } from '../core/transaction';
import { resolveAuthUserId } from './authUser';
import { computeCodeHash, computeKeyedHash, SIGN_IN_CODES } from './storedCode';

export const verifyCode = defineCallable(verifyCodeContract, async ({ contact, code }, context) => {
  const { settings, auth } = context;
  const path = getDocumentPath(SIGN_IN_CODES, computeKeyedHash(settings, contact.value));
  const codeHash = computeCodeHash(settings, contact, code);

  // The refusal is returned, because throwing would roll back the attempt counter.
  const refusal = await runTransaction(context, async (transaction) => {
    const stored = await transaction.find(path);
    if (!stored || stored.expires_at <= transaction.now) return new Refusal('code_expired');
    if (stored.attempt_count >= LIMITS.codeAttemptCount) return new Refusal('code_attempts_exhausted');
    if (timingSafeEqual(Buffer.from(stored.code_hash), Buffer.from(codeHash))) {
      transaction.delete(path);
      return null;
    }
    const attemptCount = stored.attempt_count + 1;
    transaction.update(path, { attempt_count: attemptCount });
    return attemptCount < LIMITS.codeAttemptCount
      ? new Refusal('code_wrong', { remaining_attempts: LIMITS.codeAttemptCount - attemptCount })
      : new Refusal('code_attempts_exhausted');
  });
  if (refusal) throw refusal;

  // A claim inside a custom token would override the stored role claim for the whole session.
  return { token: await auth.createCustomToken(await resolveAuthUserId(auth, contact)) };
});
