import type { NotificationPreferences } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useUser } from '../../hooks/core/useUser';
import { PushPermissionCard } from '../notification/PushPermissionCard';
import { ListGroup, SwitchRow, type IconName } from '../ui';

const TOGGLES: { name: keyof NotificationPreferences; icon: IconName }[] = [
  { name: 'quotes', icon: 'file-text' },
  { name: 'messages', icon: 'message-circle' },
  { name: 'progress', icon: 'activity' },
];

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { role, notification_preferences: preferences } = useUser();
  const updateProfile = useUpdateProfile();
  return (
    <>
      <ListGroup title={t('account.notifications.title')}>
        {TOGGLES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`account.notifications.${name === 'quotes' && role === 'pro' ? 'requests' : name}`)}
            isOn={preferences[name]}
            onChange={(isOn) => updateProfile({ notification_preferences: { ...preferences, [name]: isOn } })}
          />
        ))}
      </ListGroup>
      <PushPermissionCard reason="settings" />
    </>
  );
}
