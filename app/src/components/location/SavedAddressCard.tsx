import { formatAddress, type SavedAddress } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage, localizeText } from '../../lib/i18n';
import { formatAddressDetails } from '../../lib/location/address';
import { Button, Card, IconTile, ItemRow, Row } from '../ui';

interface SavedAddressCardProps {
  address: SavedAddress;
  isDisabled: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export function SavedAddressCard({
  address,
  isDisabled,
  onEdit,
  onDelete,
}: SavedAddressCardProps): ReactElement {
  const { t } = useTranslation();
  const fullAddress = formatAddress(address, getLanguage());
  return (
    <Card>
      <ItemRow
        leading={<IconTile name="home" size={52} />}
        title={localizeText(address.district.name)}
        description={formatAddressDetails(address) || t('location.saved.noStreet')}
      />
      <Row wrap justify="flex-end">
        <Button
          size="small"
          variant="soft"
          icon="edit-2"
          label={t('location.saved.edit')}
          accessibilityLabel={t('location.saved.editAddress', { address: fullAddress })}
          isDisabled={isDisabled}
          onPress={onEdit}
        />
        <Button
          size="small"
          variant="soft"
          icon="trash-2"
          label={t('common.delete')}
          accessibilityLabel={t('location.saved.deleteAddress', { address: fullAddress })}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}
