import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/core/useUser';
import { SignOutSheet } from '../auth/SignOutSheet';
import { ListGroup, ListRow } from '../ui';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const canRequestDeletion = user.role !== 'operator' && user.deletion_requested_at === null;
  const canBlock = canRequestDeletion && user.suspended_at === null;
  return (
    <>
      <ListGroup title={t('account.profile.account')}>
        {canBlock && (
          <ListRow
            icon="slash"
            title={t('account.profile.blockedUsers')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        )}
        <ListRow icon="log-out" title={t('auth.signOut.label')} onPress={() => setIsSigningOut(true)} />
        {canRequestDeletion && (
          <ListRow
            isDestructive
            icon="user-x"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListGroup>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
