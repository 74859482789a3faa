import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Settings } from '../core/dependencies';

/** Returns 32 hexadecimal digits. `purpose` keeps a signature for one use from being valid for another. */
export function signValues(settings: Settings, purpose: 'key' | 'url', values: (string | number)[]): string {
  const message = JSON.stringify([purpose, ...values]);
  return createHmac('sha256', settings.mediaSecret).update(message).digest('hex').slice(0, 32);
}

export function isSameSignature(actual: string, expected: string): boolean {
  const [actualBytes, expectedBytes] = [Buffer.from(actual), Buffer.from(expected)];
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
