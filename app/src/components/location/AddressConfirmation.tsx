import { LIMITS, type Address } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { localizeText } from '../../lib/i18n';
import { Button, Card, Column, Footnote, IconTile, ItemRow, TextField } from '../ui';
import { AreaMap } from './AreaMap';

export type AddressPurpose = 'request' | 'shipping' | 'area';

interface AddressConfirmationProps {
  purpose: AddressPurpose;
  address: Address;
  onChange: (address: Address) => void;
  onSearchAgain: () => void;
}

export function AddressConfirmation({
  purpose,
  address,
  onChange,
  onSearchAgain,
}: AddressConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const summary = (
    <Card>
      <ItemRow
        leading={purpose === 'area' && <IconTile name="map-pin" size={44} />}
        title={localizeText(address.district.name)}
        description={t(address.is_approximate ? 'location.confirm.approximate' : 'location.confirm.exact')}
        trailing={
          <Button
            size="small"
            variant="soft"
            label={t('common.change')}
            accessibilityLabel={t('location.confirm.change')}
            onPress={onSearchAgain}
          />
        }
      />
    </Card>
  );
  if (purpose === 'area') return summary;

  return (
    <Column gap="md" aria-live="polite">
      <AreaMap
        center={address}
        label={localizeText(address.district.short_name)}
        isApproximate={address.is_approximate}
      />
      {summary}
      <Footnote icon="lock" text={t(`location.confirm.privacy.${purpose}`)} />
      <TextField
        label={t('location.confirm.street')}
        isOptional={purpose === 'request'}
        placeholder={t('location.confirm.streetPlaceholder')}
        value={address.street}
        onChangeText={(street) => onChange({ ...address, street })}
        lengthLimit={LIMITS.addressLength}
        autoCorrect={false}
        autoComplete="address-line1"
      />
      <TextField
        label={t('location.confirm.unit')}
        isOptional
        placeholder={t('location.confirm.unitPlaceholder')}
        value={address.unit}
        onChangeText={(unit) => onChange({ ...address, unit })}
        lengthLimit={LIMITS.addressLength}
        autoCorrect={false}
        autoComplete="address-line2"
      />
    </Column>
  );
}
