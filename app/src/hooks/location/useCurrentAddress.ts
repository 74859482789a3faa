import { useEffect, useEffectEvent, useState } from 'react';

import {
  findCurrentAddress,
  type LocationFailure,
  type LocationResult,
} from '../../services/location/findCurrentAddress';
import { useServices } from '../core/useServices';

export interface CurrentAddress {
  isLocating: boolean;
  failure: LocationFailure | null;
  start: () => void;
  /** Discards the pending result, for a user who has answered in another way. */
  cancel: () => void;
}

export function useCurrentAddress(onResult: (result: LocationResult) => void): CurrentAddress {
  const { location, backend } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  const finishLocating = useEffectEvent((result: LocationResult) => {
    setIsLocating(false);
    setFailure(result.status === 'found' ? null : result.status);
    onResult(result);
  });
  useEffect(() => {
    if (!isLocating) return;
    let isCurrent = true;
    void findCurrentAddress(location, backend).then((result) => isCurrent && finishLocating(result));
    return () => {
      isCurrent = false;
    };
  }, [isLocating, location, backend]);

  return {
    isLocating,
    failure: isLocating ? null : failure,
    start: () => setIsLocating(true),
    cancel: () => setIsLocating(false),
  };
}
