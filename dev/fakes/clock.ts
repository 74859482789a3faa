import type { Clock } from '../../functions/src/core/dependencies';

export interface FakeClock extends Clock {
  /** Moves the clock, which keeps running. */
  setTime(epochMs: number): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    setTime(epochMs) {
      offsetMs = epochMs - Date.now();
    },
  };
}
