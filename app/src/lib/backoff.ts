import { SECOND_MS } from '@bulbit/domain';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** `retryCount` is the number of retries since the last success or reconnection. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
