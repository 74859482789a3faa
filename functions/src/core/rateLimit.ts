import {
  getDocumentPath,
  Refusal,
  SECOND_MS,
  type CollectionPath,
  type DocumentPath,
  type EpochMs,
} from '@bulbit/domain';

import { defineExpirySweep } from './sweep';
import type { Transaction } from './transaction';

interface RateLimit {
  id: string;
  used_at: EpochMs[];
  expires_at: EpochMs;
}

const RATE_LIMITS: CollectionPath<RateLimit> = 'rate_limits';

interface RateLimitRule {
  key: string;
  maxCount: number;
  windowMs: number;
  reason?: Refusal['reason'];
}

export function getRateLimitPath(key: string): DocumentPath<RateLimit> {
  return getDocumentPath(RATE_LIMITS, key);
}

/** Records one use of `key`, or refuses with `retry_after_seconds` when the sliding window is full. */
export async function consumeRateLimit(transaction: Transaction, rule: RateLimitRule): Promise<void> {
  const { now } = transaction;
  const path = getRateLimitPath(rule.key);
  const recentUses = ((await transaction.find(path))?.used_at ?? []).filter(
    (time) => time > now - rule.windowMs,
  );
  if (recentUses.length >= rule.maxCount) {
    const retryAfterMs = Math.min(...recentUses) + rule.windowMs - now;
    throw new Refusal(rule.reason ?? 'rate_limited', {
      retry_after_seconds: Math.ceil(retryAfterMs / SECOND_MS),
    });
  }
  transaction.set(path, { id: rule.key, used_at: [...recentUses, now], expires_at: now + rule.windowMs });
}

export const deleteExpiredRateLimits = defineExpirySweep('deleteExpiredRateLimits', RATE_LIMITS);
