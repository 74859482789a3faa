import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '../../services/notification/types';
import { useAction, type Action } from '../core/useCallable';
import { useServices } from '../core/useServices';

const QUERY_KEY = ['pushPermission'];

/** Is read again on each return to the app, which may be from the system's settings. Undefined until known. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => push.getPermission(), networkMode: 'always' }).data;
}

/** Shows the system's dialog, or its settings once the dialog can no longer appear. */
export function useEnablePush(permission: PushPermission | undefined): Action<void> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useAction(async () => {
    if (permission === 'denied') await push.openSettings();
    else queryClient.setQueryData(QUERY_KEY, await push.requestPermission());
  });
}
