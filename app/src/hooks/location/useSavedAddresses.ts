import { collections, LIMITS, type SavedAddress } from '@bulbit/domain';
import { useEffect } from 'react';

import { useSavedAddressesStore } from '../../stores/location/savedAddresses';
import { getData, type PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

/** Lists the saved addresses, last used first. Until the server answers, it has the device's copy. */
export function useSavedAddresses(isEnabled = true): PagedResource<SavedAddress> {
  const user = useUser();
  const list = useLiveList(
    isEnabled ? { collection: collections.addresses(user.id), orderBy: [['used_at', 'desc']] } : null,
  );
  const storedAddresses = useSavedAddressesStore((state) => state.addresses);
  const liveAddresses = isEnabled ? getData(list) : undefined;

  useEffect(() => {
    if (liveAddresses)
      useSavedAddressesStore.setState({ addresses: liveAddresses.slice(0, LIMITS.pageSize) });
  }, [liveAddresses]);

  if (list.status === 'ready' || storedAddresses.length === 0) return list;
  return { status: 'ready', data: storedAddresses, hasMore: false, loadMore: list.loadMore };
}
