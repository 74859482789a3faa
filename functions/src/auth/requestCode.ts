import { randomInt } from 'node:crypto';

import {
  DURATIONS_MS,
  getDocumentPath,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  Refusal,
  requestCodeContract,
  SECOND_MS,
} from '@bulbit/domain';
import * as logger from 'firebase-functions/logger';

import { defineCallable } from '../core/callable';
import { consumeRateLimit } from '../core/rateLimit';
import { runTransaction, type Transaction } from '../core/transaction';
import { computeCodeHash, computeKeyedHash, SIGN_IN_CODES } from './storedCode';

/** Mobile carriers put many subscribers behind one address, so this is far above one person's use. */
export const CODES_PER_ADDRESS_PER_HOUR = 30;

function generateCode(): string {
  return String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
}

async function consumeHourlyLimit(transaction: Transaction, key: string, maxCount: number): Promise<void> {
  try {
    await consumeRateLimit(transaction, { key, maxCount, windowMs: HOUR_MS });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const retryAfterMs = Number(error.details.retry_after_seconds) * SECOND_MS;
    throw new Refusal('code_limit_reached', { retry_after_minutes: Math.ceil(retryAfterMs / MINUTE_MS) });
  }
}

/** Never looks the account up, so the reply cannot tell a known destination from an unknown one. */
export const requestCode = defineCallable(requestCodeContract, async ({ contact, language }, context) => {
  const { settings, ipAddress, codeSender } = context;
  const id = computeKeyedHash(settings, contact.value);
  const path = getDocumentPath(SIGN_IN_CODES, id);
  const code = generateCode();
  const codeHash = computeCodeHash(settings, contact, code);

  await runTransaction(context, async (transaction) => {
    const { now } = transaction;
    const previous = await transaction.find(path);
    const remainingDelayMs = previous ? previous.sent_at + DURATIONS_MS.codeResendDelay - now : 0;
    if (remainingDelayMs > 0) {
      throw new Refusal('code_resend_too_soon', {
        retry_after_seconds: Math.ceil(remainingDelayMs / SECOND_MS),
      });
    }
    await consumeHourlyLimit(transaction, `code:${id}`, LIMITS.codesPerHour);
    await consumeHourlyLimit(
      transaction,
      `code_address:${computeKeyedHash(settings, ipAddress)}`,
      CODES_PER_ADDRESS_PER_HOUR,
    );
    transaction.set(path, {
      id,
      code_hash: codeHash,
      attempt_count: 0,
      sent_at: now,
      expires_at: now + DURATIONS_MS.codeLifetime,
    });
  });

  try {
    await codeSender.send({ contact, code, language });
  } catch (error) {
    logger.error(`Code delivery failed for kind=${contact.kind}`, error);
    // Without the undelivered code, the user can try again at once. The hourly limits still count it.
    await runTransaction(context, async (transaction) => {
      if ((await transaction.find(path))?.code_hash === codeHash) transaction.delete(path);
    });
    throw new Refusal('code_delivery_failed');
  }
  return null;
});
