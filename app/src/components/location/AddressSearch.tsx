import { LIMITS, type Address, type AddressDetails, type DistrictOption } from '@bulbit/domain';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useAddressSearch } from '../../hooks/location/useAddressSearch';
import { useCurrentAddress } from '../../hooks/location/useCurrentAddress';
import { createDistrictAddress, getRemainingDetails, NO_ADDRESS_DETAILS } from '../../lib/location/address';
import { Button, Column, IconButton, Notice, TextField } from '../ui';
import { AddressResults } from './AddressResults';
import { CurrentLocationButton } from './CurrentLocationButton';
import { DistrictSheet } from './DistrictSheet';

interface AddressSearchProps {
  initialText: string;
  isInitiallySubmitted: boolean;
  onChangeText: (text: string) => void;
  onResolve: (address: Address) => void;
  /** Renders the saved addresses. Choosing one calls `cancelLocating`. */
  renderSaved: (cancelLocating: () => void) => ReactNode;
}

/** Every way to a new address: GPS, typing and the district list. */
export function AddressSearch({ onChangeText, renderSaved, ...options }: AddressSearchProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  const [sheet, setSheet] = useState<{ parent: DistrictOption | null; details: AddressDetails } | null>(null);
  const search = useAddressSearch(options);
  const current = useCurrentAddress((result) => {
    if (result.status === 'found') options.onResolve(result.address);
    else inputRef.current?.focus();
  });
  const hasText = search.text !== '';

  function changeText(text: string): void {
    current.cancel();
    search.changeText(text);
    onChangeText(text);
  }

  function selectDistrict(option: DistrictOption, details: AddressDetails): void {
    Keyboard.dismiss();
    if (option.level === 'neighborhood') options.onResolve(createDistrictAddress(option, details));
    else setSheet({ parent: option, details: getRemainingDetails(details, option) });
  }

  function openDistrictList(): void {
    current.cancel();
    setSheet({ parent: null, details: NO_ADDRESS_DETAILS });
    void search.getDetails().then((details) => setSheet((open) => open && { ...open, details }));
  }

  return (
    <Column gap="md">
      {/* The other ways give up their space to the suggestions, which must fit above the keyboard. */}
      {!hasText && renderSaved(current.cancel)}
      {!hasText && <CurrentLocationButton current={current} />}
      <TextField
        ref={inputRef}
        label={t('location.search.label')}
        placeholder={t('location.search.placeholder')}
        value={search.text}
        onChangeText={changeText}
        onSubmitEditing={search.submit}
        lengthLimit={LIMITS.addressLength}
        returnKeyType="search"
        autoCorrect={false}
        autoComplete="street-address"
        trailing={
          hasText && (
            <IconButton
              icon="x"
              variant="plain"
              label={t('location.search.clear')}
              onPress={() => changeText('')}
            />
          )
        }
      />
      {hasText && !isOnline && <Notice icon="wifi-off" text={t('location.search.offline')} />}
      <AddressResults search={search} onSelect={selectDistrict} />
      <Button variant="link" icon="list" label={t('location.districts.open')} onPress={openDistrictList} />
      {sheet && (
        <DistrictSheet
          initialParent={sheet.parent}
          onSelect={(option) => selectDistrict(option, sheet.details)}
          onClose={() => setSheet(null)}
        />
      )}
    </Column>
  );
}
