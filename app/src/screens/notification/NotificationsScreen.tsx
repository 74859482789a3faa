import { getSeoulDate, type UserNotification } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationCard } from '../../components/notification/NotificationCard';
import { Button, Column, EmptyState, Footer, Header, PagedList, Screen, Text } from '../../components/ui';
import { SPACE } from '../../constants/layout';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useNow } from '../../hooks/core/useNow';
import { useParty } from '../../hooks/core/useUser';
import { useNotifications, useUnreadNotificationCount } from '../../hooks/notification/useNotifications';
import { formatDayLabel } from '../../lib/notification/dayLabel';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const party = useParty();
  const isOnline = useIsOnline();
  const today = getSeoulDate(useNow());
  const { list, open, markAllRead } = useNotifications();
  const unreadCount = useUnreadNotificationCount();

  function renderNotification(notification: UserNotification, index: number): ReactElement {
    const date = getSeoulDate(notification.created_at);
    const previous = getData(list)?.[index - 1];
    return (
      <Column gap="sm">
        {(!previous || getSeoulDate(previous.created_at) !== date) && (
          <Text
            role="heading"
            variant="secondaryStrong"
            color="textSecondary"
            style={{ paddingTop: previous ? SPACE.md : SPACE.xs }}
          >
            {formatDayLabel(date, today)}
          </Text>
        )}
        <NotificationCard notification={notification} onPress={() => open.run(notification)} />
      </Column>
    );
  }

  const footer = unreadCount > 0 && (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      <Button
        variant="soft"
        icon="check"
        label={t('notification.markAllRead')}
        isDisabled={!isOnline}
        isLoading={markAllRead.isPending}
        onPress={() => markAllRead.run({})}
      />
    </Footer>
  );
  return (
    <Screen isScrollable={false} header={<Header title={t('notification.title')} />} footer={footer}>
      <PagedList
        resource={list}
        renderItem={renderNotification}
        empty={
          <EmptyState
            illustration="empty_notifications"
            title={t('notification.emptyTitle')}
            body={t(`notification.emptyBody.${party}`)}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
