import { paths } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useUser } from '../../hooks/core/useUser';
import { ListGroup, ListRow } from '../ui';

/** The rows stay usable while the profile is unknown, because each screen reports its own read. */
export function ProRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useUser();
  const profile = getData(useLiveDocument(paths.pro(id)));

  if (profile === null) {
    return (
      <ListGroup title={t('account.pro.title')}>
        <ListRow
          icon="shield"
          title={t('account.pro.apply')}
          description={t('account.pro.applyHint')}
          onPress={() => navigation.navigate('ProOnboarding')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title={t('account.pro.title')}>
      <ListRow
        icon="shield"
        title={t('account.pro.verification')}
        value={profile && t(`account.pro.statuses.${profile.status}`)}
        onPress={() => navigation.navigate('VerificationStatus')}
      />
      <ListRow
        icon="map"
        title={t('account.pro.settings')}
        onPress={() => navigation.navigate('ProSettings')}
      />
      <ListRow
        icon="star"
        title={t('account.pro.profile')}
        onPress={() => navigation.navigate('ProProfile', { proId: id })}
      />
      <ListRow
        icon="credit-card"
        title={t('account.pro.bankAccount')}
        onPress={() => navigation.navigate('BankAccount')}
      />
    </ListGroup>
  );
}
