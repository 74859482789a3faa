import { useEffect, useState } from 'react';

/** Longer than the interval of a slow double tap, and shorter than the time to read a question. */
const GUARD_DURATION_MS = 400;

/**
 * Returns true for `GUARD_DURATION_MS` after `stepKey` changes. A press in that interval on a button that
 * kept its position is the second half of a double tap on the previous step.
 */
export function useRepeatGuard(stepKey: string): boolean {
  const [settledKey, setSettledKey] = useState(stepKey);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(stepKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);
  return stepKey !== settledKey;
}
