import type { User } from '@bulbit/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLastUserStore } from '../../stores/auth/lastUser';
import { deleteUserStores } from '../../stores/persistence';
import { useServices } from '../core/useServices';
import { useDeleteLocalPhotos } from '../media/useDeleteLocalPhotos';

/**
 * Deletes a user's data from the device whenever their session has ended: by signing out, or because the
 * account was erased, also while the app was closed. `user` is undefined until the profile is known.
 */
export function useSessionCleanup(userId: string | null, user: User | null | undefined): void {
  const { backend } = useServices();
  const deleteLocalPhotos = useDeleteLocalPhotos();
  const hadProfile = useRef(false);

  const deleteLastUserData = useEffectEvent(async () => {
    const lastUserId = useLastUserStore.getState().userId;
    if (lastUserId === null) return;
    await Promise.all([deleteUserStores(lastUserId), deleteLocalPhotos(lastUserId)]);
    if (useLastUserStore.getState().userId === lastUserId) useLastUserStore.setState({ userId: null });
  });

  useEffect(() => {
    // After a failure the id stays stored, so the next launch deletes the rest.
    if (userId === null) deleteLastUserData().catch(() => {});
    else useLastUserStore.setState({ userId });
  }, [userId]);

  useEffect(() => {
    if (user) hadProfile.current = true;
    else if (user === null && hadProfile.current) void backend.signOut();
  }, [backend, user]);
}
