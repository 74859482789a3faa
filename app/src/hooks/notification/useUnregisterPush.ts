import { revokePushTokenContract, SECOND_MS } from '@bulbit/domain';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { useEffect } from 'react';

import type { Backend } from '../../services/core/backend';
import { usePushRegistrationStore } from '../../stores/notification/push';
import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';

const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

/** After a failure the registration stays on the device, for `usePendingPushRevocation`. */
async function revokeRegistration(backend: Backend): Promise<void> {
  const { registration } = usePushRegistrationStore.getState();
  if (!registration) return;
  await backend.call(revokePushTokenContract, registration);
  if (usePushRegistrationStore.getState().registration === registration) {
    await usePushRegistrationStore.saveState({ registration: null });
  }
}

/** Returns the function that stops this device's pushes, for sign-out. It also resolves while offline. */
export function useUnregisterPush(): (userId: string) => Promise<void> {
  const { backend, push } = useServices();
  return async (userId) => {
    if (usePushRegistrationStore.getState().registration?.user_id !== userId) return;
    await Promise.allSettled([
      withTimeout(() => push.unregister(), SIGN_OUT_TIMEOUT_MS),
      withTimeout(() => revokeRegistration(backend), SIGN_OUT_TIMEOUT_MS),
    ]);
  };
}

/** Finishes a sign-out that could not reach the server, on each launch and reconnection until it succeeds. */
export function usePendingPushRevocation(isSignedOut: boolean): void {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isSignedOut && isOnline) revokeRegistration(backend).catch(() => {});
  }, [backend, isSignedOut, isOnline]);
}
