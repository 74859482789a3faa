import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../hooks/chat/useConversation';
import type { PagedResource } from '../../hooks/core/resource';
import { Button, Column, Footnote, Notice, Skeleton, SkeletonBlock } from '../ui';

const SKELETON_BUBBLES = [
  { align: 'flex-start', width: '68%', height: 70 },
  { align: 'flex-end', width: '46%', height: 46 },
  { align: 'flex-start', width: '58%', height: 46 },
  { align: 'flex-end', width: '64%', height: 70 },
] as const;

export function BubblesSkeleton({
  bubbleCount = SKELETON_BUBBLES.length,
}: {
  bubbleCount?: number;
}): ReactElement {
  return (
    <Skeleton>
      {SKELETON_BUBBLES.slice(0, bubbleCount).map(({ align, ...size }) => (
        <Column key={size.width} align={align}>
          <SkeletonBlock {...size} radius="card" />
        </Column>
      ))}
    </Skeleton>
  );
}

/** Before payment the server masks contact details, and both parties are told so. */
export function MaskingNotice({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { t } = useTranslation();
  if (!conversation.isUnpaid || conversation.closure) return null;
  return <Footnote icon="shield" text={t('chat.maskingNotice')} />;
}

/** Stands above the oldest row: older messages on their way, why they are missing, or the start of the thread. */
export function HistoryStatus({
  history,
  conversation,
}: {
  history: PagedResource<unknown>;
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  if (history.status === 'loading' || history.hasMore) return <BubblesSkeleton bubbleCount={2} />;
  if (history.status === 'ready') return <MaskingNotice conversation={conversation} />;
  return (
    <Notice icon="cloud-off" text={t('chat.historyUnavailable')}>
      <Button size="small" variant="card" label={t('common.retry')} onPress={history.retry} />
    </Notice>
  );
}
