import { paths, type User } from '@bulbit/domain';
import { useEffect, useState } from 'react';

import { useLastUserStore } from '../../stores/auth/lastUser';
import { closeUserStores, openUserStores } from '../../stores/persistence';
import { useSessionStore } from '../../stores/session';
import { getData, type Resource } from './resource';
import { useLiveDocument } from './useLiveData';
import { useServices } from './useServices';

/** Returns the signed-in user's id once their stores are open: null when signed out, undefined until known. */
export function useSessionUserId(): string | null | undefined {
  const { backend } = useServices();
  const [userId, setUserId] = useState<string | null>();

  useEffect(() => {
    let latestUserId: string | null | undefined;
    async function openSession(nextUserId: string | null): Promise<void> {
      if (nextUserId === latestUserId) return;
      latestUserId = nextUserId;
      setUserId(undefined);
      closeUserStores();
      if (nextUserId) await openUserStores(nextUserId);
      if (latestUserId === nextUserId) setUserId(nextUserId);
    }

    // Auth reports its stored user only after a request, which a weak signal delays by up to a minute.
    const lastUserId = useLastUserStore.getState().userId;
    if (lastUserId) void openSession(lastUserId);
    const unsubscribe = backend.watchUserId(openSession);
    return () => {
      unsubscribe();
      closeUserStores();
    };
  }, [backend]);
  return userId;
}

/** Returns the live profile, or the stored one until the server answers. Null means that sign-up is unfinished. */
export function useProfile(userId: string | null): Resource<User | null> {
  const { backend } = useServices();
  const liveProfile = useLiveDocument(userId ? paths.user(userId) : null);
  const storedUser = useSessionStore((state) => state.user);
  const liveUser = getData(liveProfile);
  const role = liveUser?.role;

  useEffect(() => {
    if (liveUser !== undefined) useSessionStore.setState({ user: liveUser });
  }, [liveUser]);
  useEffect(() => {
    // After a failure the token still gets the claim at its hourly refresh.
    if (role) backend.refreshRoleClaim(role).catch(() => {});
  }, [backend, role]);

  return liveProfile.status !== 'ready' && storedUser ? { status: 'ready', data: storedUser } : liveProfile;
}
