import { useAction, type Action } from '../core/useCallable';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';
import { useUnregisterPush } from '../notification/useUnregisterPush';

/** Works offline too. `useSessionCleanup` then deletes the user's data from the device. */
export function useSignOut(): Action<void> {
  const { backend } = useServices();
  const { id } = useUser();
  const unregisterPush = useUnregisterPush();
  return useAction(async () => {
    await unregisterPush(id);
    await backend.signOut();
  });
}
