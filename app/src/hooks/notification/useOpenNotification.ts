import { paths, type PushReference } from '@bulbit/domain';
import { StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { navigationRef } from '../../lib/navigationRef';
import { findDestination, type Destination, type DocumentFinder } from '../../lib/notification/destination';
import { findDocument } from '../../services/notification/findDocument';
import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';

export function isCurrentScreen({ name, params }: Destination): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === name && isEqual(route.params, params);
}

/** Returns the function that marks a notification as read and opens its screen, unless `isCancelled` by then. */
export function useOpenNotification(): (
  reference: PushReference,
  isCancelled: () => boolean,
) => Promise<void> {
  const { backend } = useServices();
  const { role } = useUser();
  const isOnline = useIsOnline();
  const find: DocumentFinder = async (path) => (isOnline ? findDocument(backend, path) : null);

  return async (reference, isCancelled) => {
    // After a failure the entry keeps its unread dot, which needs no other message.
    backend.updateDocument(paths.notification(reference.id), { read: true }).catch(() => {});
    const destination = await findDestination(reference, role, find);
    if (isCancelled() || isCurrentScreen(destination)) return;
    navigationRef.dispatch(StackActions.push(destination.name, destination.params));
  };
}
