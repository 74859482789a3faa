import {
  getSeoulTime,
  NOTIFICATION_EVENTS,
  type NotificationKind,
  type UserNotification,
} from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatTasks } from '../../lib/request/summary';
import { Card, Column, IconTile, Row, Text, type IconName } from '../ui';

const TILES: Record<NotificationKind, { name: IconName; tone?: Tone }> = {
  new_request: { name: 'map-pin', tone: 'warning' },
  new_quote: { name: 'file-text', tone: 'warning' },
  new_message: { name: 'message-circle' },
  quote_accepted: { name: 'check-circle', tone: 'success' },
  job_update: { name: 'tool' },
  payment_update: { name: 'credit-card', tone: 'success' },
  order_update: { name: 'package' },
  verification: { name: 'shield' },
};

interface NotificationCardProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  const { kind, event, subject, read, created_at } = notification;
  const title = localizeText(NOTIFICATION_EVENTS[event].title);
  const details = joinParts([subject && formatTasks(subject.tasks), getSeoulTime(created_at)]);
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={joinParts([!read && t('notification.unread'), title, details])}
    >
      <Row gap="md">
        {!isStacked && <IconTile {...TILES[kind]} size={44} />}
        <Column grow gap="xxs">
          <Text variant={read ? 'body' : 'bodyStrong'}>{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {details}
          </Text>
        </Column>
        {!read && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  unreadDot: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.danger,
  },
}));
