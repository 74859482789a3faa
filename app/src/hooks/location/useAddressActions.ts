import { paths, type Address } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast';
import { useAction, type Action } from '../core/useCallable';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';
import { useWriteAddress } from './useSaveAddress';

/** Adds an address, or replaces the one with `addressId`. */
export function useSubmitAddress(addressId: string | undefined, onSaved: () => void): Action<Address> {
  const { t } = useTranslation();
  const writeAddress = useWriteAddress();
  return useAction((address: Address) => writeAddress(address, addressId), {
    onSuccess() {
      showToast({ kind: 'success', text: t('location.saved.savedToast') });
      onSaved();
    },
  });
}

export function useDeleteAddress(onDeleted: () => void): Action<string> {
  const { backend } = useServices();
  const user = useUser();
  return useAction((addressId: string) => backend.deleteDocument(paths.address(user.id, addressId)), {
    onSuccess: onDeleted,
  });
}
