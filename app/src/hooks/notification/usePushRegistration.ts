import { registerPushTokenContract } from '@bulbit/domain';
import { useEffect, useEffectEvent } from 'react';

import { usePushRegistrationStore } from '../../stores/notification/push';
import { useIsAppActive } from '../core/useIsAppActive';
import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';
import { usePushPermission } from './usePushPermission';

/**
 * Keeps `push_token` on the device that the user opened last. It does not follow changes of the profile,
 * because two open devices would then overwrite each other without end.
 */
export function usePushRegistration(): void {
  const { backend, push } = useServices();
  const user = useUser();
  const isGranted = usePushPermission() === 'granted';
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  const saveToken = useEffectEvent(async (token: string) => {
    await usePushRegistrationStore.saveState({ registration: { user_id: user.id, token } });
    if (user.push_token !== token) await backend.call(registerPushTokenContract, { token });
  });

  useEffect(() => {
    if (!isGranted || !isOnline || !isAppActive) return;
    let isStopped = false;
    let lastToken: string | undefined;
    // The list and the badge need no token, and the next return to the app tries again.
    const ignoreFailure = (): void => {};

    // The platform also reports the result of `register` as a change.
    function handleToken(token: string): void {
      if (isStopped || token === lastToken) return;
      lastToken = token;
      saveToken(token).catch(ignoreFailure);
    }
    const unsubscribe = push.onTokenChange(handleToken);
    push.register().then(handleToken, ignoreFailure);
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }, [push, isGranted, isOnline, isAppActive]);
}
