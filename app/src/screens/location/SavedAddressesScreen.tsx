import { formatAddress, type SavedAddress } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedAddressCard } from '../../components/location/SavedAddressCard';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Footer,
  Footnote,
  Header,
  PagedList,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useDeleteAddress } from '../../hooks/location/useAddressActions';
import { useSavedAddresses } from '../../hooks/location/useSavedAddresses';
import { getLanguage } from '../../lib/i18n';

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const addresses = useSavedAddresses();
  const [addressToDelete, setAddressToDelete] = useState<SavedAddress | null>(null);
  const deleteAddress = useDeleteAddress(() => setAddressToDelete(null));

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('location.saved.title')} />}
      footer={
        <Footer hint={isOnline ? null : t('common.offline.action')}>
          <Button
            label={t('location.saved.add')}
            endIcon="plus"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('EditAddress')}
          />
        </Footer>
      }
    >
      <PagedList
        resource={addresses}
        renderItem={(address) => (
          <SavedAddressCard
            address={address}
            isDisabled={!isOnline}
            onEdit={() => navigation.navigate('EditAddress', { address })}
            onDelete={() => setAddressToDelete(address)}
          />
        )}
        empty={
          <EmptyState
            illustration="map_area"
            title={t('location.saved.emptyTitle')}
            body={t('location.saved.emptyBody')}
          />
        }
      />
      {addressToDelete && (
        <ConfirmSheet
          isDestructive
          title={t('location.saved.deleteTitle')}
          description={formatAddress(addressToDelete, getLanguage())}
          confirmLabel={t('common.delete')}
          isLoading={deleteAddress.isPending}
          onConfirm={() => deleteAddress.run(addressToDelete.id)}
          onClose={() => setAddressToDelete(null)}
        >
          <Footnote text={t('location.saved.deleteNote')} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
