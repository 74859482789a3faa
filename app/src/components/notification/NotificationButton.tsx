import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../hooks/notification/useNotifications';
import { IconButton } from '../ui';

/** The bell with its unread count, for a `TabHeader`. */
export function NotificationButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell"
      label={t('notification.title')}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
