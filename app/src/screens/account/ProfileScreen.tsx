import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutRows } from '../../components/account/AboutRows';
import { AccountRows } from '../../components/account/AccountRows';
import { DisplaySettings } from '../../components/account/DisplaySettings';
import { IdentityCard } from '../../components/account/IdentityCard';
import { NotificationSettings } from '../../components/account/NotificationSettings';
import { ProRows } from '../../components/account/ProRows';
import { NotificationButton } from '../../components/notification/NotificationButton';
import { ListGroup, ListRow, Screen, TabHeader } from '../../components/ui';
import { useUser } from '../../hooks/core/useUser';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Profile')}>
          <NotificationButton />
        </TabHeader>
      }
    >
      <IdentityCard />
      {role === 'pro' ? (
        <ProRows />
      ) : (
        <ListGroup>
          <ListRow
            icon="package"
            title={t('account.profile.orders')}
            onPress={() => navigation.navigate('Orders')}
          />
          <ListRow
            icon="map-pin"
            title={t('account.profile.addresses')}
            onPress={() => navigation.navigate('SavedAddresses')}
          />
        </ListGroup>
      )}
      <DisplaySettings />
      <NotificationSettings />
      <AboutRows />
      <AccountRows />
    </Screen>
  );
}
