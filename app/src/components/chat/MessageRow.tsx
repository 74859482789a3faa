import type { ChatJobEvent, ChatJobEventKind, Message } from '@bulbit/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { formatJobEvent } from '../../lib/chat/labels';
import { isQueued, type ChatEntry } from '../../lib/chat/rows';
import { Badge, Column, Text, type IconName } from '../ui';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

const EVENT_BADGES: Record<ChatJobEventKind, { icon: IconName; tone: Tone }> = {
  created: { icon: 'check-circle', tone: 'success' },
  visit_set: { icon: 'calendar', tone: 'neutral' },
  started: { icon: 'tool', tone: 'neutral' },
  finished: { icon: 'flag', tone: 'neutral' },
  completed: { icon: 'check-circle', tone: 'success' },
  disputed: { icon: 'alert-triangle', tone: 'warning' },
  refunded: { icon: 'rotate-ccw', tone: 'warning' },
};

function JobEventBadge({ event }: { event: ChatJobEvent }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center" style={styles.event}>
      <Badge {...EVENT_BADGES[event.kind]} label={formatJobEvent(event, t)} />
    </Column>
  );
}

interface MessageRowProps {
  entry: ChatEntry;
  dayLabel: string | null;
  isOutgoing: boolean;
  senderName: string;
  isSenderShown: boolean;
  isTimeShown: boolean;
  onReport?: (message: Message) => void;
}

/** Its props are primitives or stable objects, so a new message renders only the rows that it changes. */
export const MessageRow = memo(function MessageRow({
  entry,
  dayLabel,
  ...props
}: MessageRowProps): ReactElement {
  function renderEntry(): ReactElement {
    if (isQueued(entry)) return <UnsentMessage message={entry} />;
    return entry.job_event ? (
      <JobEventBadge event={entry.job_event} />
    ) : (
      <StoredMessage message={entry} {...props} />
    );
  }
  return (
    <View style={props.isTimeShown ? styles.lastInGroup : styles.inGroup}>
      {dayLabel && (
        <Text role="heading" variant="caption" color="textSecondary" align="center" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      {renderEntry()}
    </View>
  );
});

const styles = StyleSheet.create({
  inGroup: { paddingBottom: SPACE.xs },
  lastInGroup: { paddingBottom: SPACE.md },
  day: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  event: { paddingVertical: SPACE.xxs },
});
