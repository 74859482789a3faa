import type { PushReference } from '@bulbit/domain';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';
import { isCurrentScreen, useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';

function isAboutOpenThread({ event, ref_id }: PushReference): boolean {
  return event === 'message_received' && isCurrentScreen({ name: 'Chat', params: { threadId: ref_id } });
}

/** Registers the device and handles its pushes. A push for an earlier user of the device is ignored. */
export function usePushListener(): void {
  const { push } = useServices();
  const userId = useUser().id;
  const openNotification = useEffectEvent(useOpenNotification());
  usePushRegistration();

  useEffect(
    () => push.onReceive((reference) => reference.user_id === userId && !isAboutOpenThread(reference)),
    [push, userId],
  );

  useEffect(() => {
    let isStopped = false;
    const unsubscribe = push.onOpen((reference) => {
      if (reference.user_id === userId) void openNotification(reference, () => isStopped);
    });
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }, [push, userId]);
}
