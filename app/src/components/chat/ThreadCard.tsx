import { getOtherParty, type ChatParty, type EpochMs, type Thread } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasUnsentMessage } from '../../hooks/chat/useThreads';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatMessagePreview, formatPartyName } from '../../lib/chat/labels';
import { formatAge, joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatTasks } from '../../lib/request/summary';
import { AdaptiveRow, Avatar, Card, Column, CountBadge, Row, Text } from '../ui';

interface ThreadCardProps {
  thread: Thread;
  party: ChatParty;
  now: EpochMs;
}

export function ThreadCard({ thread, party, now }: ThreadCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  const hasUnsent = useHasUnsentMessage(thread.id);
  const unreadCount = thread[`${party}_unread_count`];

  const name = formatPartyName(thread, getOtherParty(party));
  const { tasks, district } = thread.request;
  const subject = joinParts([party === 'pro' && localizeText(district.short_name), formatTasks(tasks)]);
  const age = formatAge(thread.updated_at, now);
  const lastMessage = thread.last_message
    ? formatMessagePreview(thread.last_message, thread[`${party}_id`])
    : t(`chat.threads.quoteOnly.${party}`);
  const preview = hasUnsent ? t('chat.threads.unsent') : lastMessage;
  const previewColor = thread.last_message ? 'text' : 'textSecondary';
  const unreadLabel = unreadCount > 0 && t('chat.threads.unread', { count: unreadCount });

  return (
    <Card
      accessibilityLabel={joinParts([name, unreadLabel, preview, subject, age])}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
    >
      <Row gap="md" align="flex-start">
        {!isStacked && <Avatar name={name} />}
        <Column grow gap="xxs">
          <AdaptiveRow gap={isStacked ? 'xxs' : 'sm'}>
            <Text grow={!isStacked} variant="title" numberOfLines={isStacked ? 2 : 1}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {age}
            </Text>
          </AdaptiveRow>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subject}
          </Text>
          <Row>
            <Text
              grow
              variant={unreadCount > 0 ? 'secondaryStrong' : 'secondary'}
              color={hasUnsent ? 'danger' : previewColor}
              numberOfLines={2}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
