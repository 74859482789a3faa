import type { SavedAddress } from '@bulbit/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { localizeText } from '../../lib/i18n';
import { formatAddressDetails } from '../../lib/location/address';
import { Button, ChoiceRow, Column } from '../ui';

const COLLAPSED_COUNT = 3;

interface SavedAddressChoicesProps {
  addresses: SavedAddress[];
  selectedId: string | undefined;
  onSelect: (address: SavedAddress) => void;
}

export function SavedAddressChoices({
  addresses,
  selectedId,
  onSelect,
}: SavedAddressChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (addresses.length === 0) return null;
  const shownAddresses = addresses.filter(
    (address, index) => isExpanded || index < COLLAPSED_COUNT || address.id === selectedId,
  );

  return (
    <>
      <Column role="radiogroup" aria-label={t('location.saved.title')} gap="md">
        {shownAddresses.map((address) => (
          <ChoiceRow
            key={address.id}
            icon="home"
            title={localizeText(address.district.name)}
            description={formatAddressDetails(address) || t('location.saved.single')}
            isSelected={address.id === selectedId}
            onPress={() => onSelect(address)}
          />
        ))}
      </Column>
      {shownAddresses.length < addresses.length && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('location.saved.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
