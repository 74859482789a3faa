import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnectionStore } from '../../stores/connection';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

/** Tracks the network state, and revives reads when the network or the app comes back. */
export function useConnectionSync(): void {
  const { backend, watchConnection } = useServices();

  useEffect(
    () =>
      watchConnection((isOnline) => {
        if (isOnline && !useConnectionStore.getState().isOnline) void backend.reconnect();
        useConnectionStore.setState({ isOnline });
        onlineManager.setOnline(isOnline);
      }),
    [backend, watchConnection],
  );

  useOnForeground(() => {
    void backend.reconnect();
    focusManager.onFocus();
  });
}
