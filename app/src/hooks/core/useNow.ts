import { MINUTE_MS, type EpochMs } from '@bulbit/domain';
import { useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): EpochMs {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);
  useOnForeground(() => setNow(clock.getTime()));
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
