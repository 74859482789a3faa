import { addressSchema, LIMITS, paths, type Address, type SavedAddress } from '@bulbit/domain';
import { randomUUID } from 'expo-crypto';

import { isSameAddress } from '../../lib/location/address';
import { showErrorToast } from '../../lib/toast';
import { useSavedAddressesStore } from '../../stores/location/savedAddresses';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';

/** Returns the function that stores an address as the last used, in place of an equal one and of `replacedId`. */
export function useWriteAddress(): (address: Address, replacedId?: string) => Promise<void> {
  const { backend, clock } = useServices();
  const user = useUser();

  return async (address, replacedId) => {
    const { addresses } = useSavedAddressesStore.getState();
    const id = addresses.find((saved) => isSameAddress(saved, address))?.id ?? replacedId ?? randomUUID();
    const saved: SavedAddress = { ...addressSchema.parse(address), id, used_at: clock.getTime() };
    // No listener is open after the wizard's last step, so the device's copy is updated here.
    const others = addresses.filter((other) => other.id !== id && other.id !== replacedId);
    useSavedAddressesStore.setState({ addresses: [saved, ...others].slice(0, LIMITS.pageSize) });

    await backend.setDocument(paths.address(user.id, id), saved);
    if (replacedId && replacedId !== id) await backend.deleteDocument(paths.address(user.id, replacedId));
  };
}

/** Returns the function that adds an address to the saved ones, or marks an equal one as last used. */
export function useSaveAddress(): (address: Address) => void {
  const writeAddress = useWriteAddress();
  return (address) => void writeAddress(address).catch(showErrorToast);
}
