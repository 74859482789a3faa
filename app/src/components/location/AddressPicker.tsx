import type { Address, SavedAddress } from '@bulbit/domain';
import { omit } from 'es-toolkit/object/omit';
import { useState, type ReactElement } from 'react';

import { getData } from '../../hooks/core/resource';
import type { AddressAnswer } from '../../lib/location/addressAnswer';
import { useSavedAddresses } from '../../hooks/location/useSavedAddresses';
import { isSameAddress } from '../../lib/location/address';
import { AddressConfirmation, type AddressPurpose } from './AddressConfirmation';
import { AddressSearch } from './AddressSearch';
import { SavedAddressChoices } from './SavedAddressChoices';

interface AddressPickerProps {
  /** `area` omits saved addresses, street, unit and map; `shipping` requires a street. */
  purpose: AddressPurpose;
  value: AddressAnswer | null;
  onChange: (value: AddressAnswer | null) => void;
  /** Follows `onChange` after a tap on a saved address that needs no more input. */
  onPickSaved?: () => void;
  offersSaved?: boolean;
}

/** Finds an address by any means, then shows it for confirmation. A `typed` value is geocoded once online. */
export function AddressPicker({
  purpose,
  value,
  onChange,
  onPickSaved,
  offersSaved = purpose !== 'area',
}: AddressPickerProps): ReactElement {
  const savedAddresses = getData(useSavedAddresses(offersSaved)) ?? [];
  // The text comes back when the user rejects its result, so that a typo can be corrected.
  const [searchText, setSearchText] = useState(value?.kind === 'typed' ? value.text : '');
  const [isEntered, setIsEntered] = useState(false);

  const isComplete = (address: Address): boolean => purpose !== 'shipping' || address.street.trim() !== '';
  const address = value?.kind === 'resolved' ? value.address : null;
  // An entered address stays in its form, even while its text passes through that of a saved one.
  const selectedSaved =
    address && !isEntered && isComplete(address)
      ? savedAddresses.find((saved) => isSameAddress(saved, address))
      : undefined;

  function enterAddress(nextAddress: Address): void {
    setIsEntered(true);
    onChange({ kind: 'resolved', address: nextAddress });
  }

  function selectSaved(saved: SavedAddress): void {
    setIsEntered(false);
    onChange({ kind: 'resolved', address: omit(saved, ['id', 'used_at']) });
    if (isComplete(saved)) onPickSaved?.();
  }

  function changeText(text: string): void {
    setSearchText(text);
    onChange(text.trim() ? { kind: 'typed', text } : null);
  }

  if (address && !selectedSaved) {
    return (
      <AddressConfirmation
        purpose={purpose}
        address={address}
        onChange={enterAddress}
        onSearchAgain={() => onChange(null)}
      />
    );
  }
  return (
    <AddressSearch
      initialText={searchText}
      isInitiallySubmitted={value?.kind === 'typed'}
      onChangeText={changeText}
      onResolve={enterAddress}
      renderSaved={(cancelLocating) => (
        <SavedAddressChoices
          addresses={savedAddresses}
          selectedId={selectedSaved?.id}
          onSelect={(saved) => {
            cancelLocating();
            selectSaved(saved);
          }}
        />
      )}
    />
  );
}
