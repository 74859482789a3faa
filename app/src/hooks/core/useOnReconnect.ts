import { useEffect, useEffectEvent } from 'react';

import { useConnectionStore } from '../../stores/connection';

export function useOnReconnect(onReconnect: () => void): void {
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(
    () =>
      useConnectionStore.subscribe((state, previous) => {
        if (state.isOnline && !previous.isOnline) handleReconnect();
      }),
    [],
  );
}
