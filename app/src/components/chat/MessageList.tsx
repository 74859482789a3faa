import { getChatParty, getSeoulDate, type Message } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { GUTTER, SPACE } from '../../constants/layout';
import { useChatRows } from '../../hooks/chat/useChatRows';
import type { Conversation } from '../../hooks/chat/useConversation';
import { useMarkThreadRead } from '../../hooks/chat/useMarkThreadRead';
import { getData } from '../../hooks/core/resource';
import { useNow } from '../../hooks/core/useNow';
import { useUser } from '../../hooks/core/useUser';
import { formatPartyName } from '../../lib/chat/labels';
import { isQueued, type ChatRow } from '../../lib/chat/rows';
import { formatDayLabel } from '../../lib/notification/dayLabel';
import { EmptyState, ResourceView } from '../ui';
import { BubblesSkeleton, HistoryStatus, MaskingNotice } from './HistoryStatus';
import { MessageRow } from './MessageRow';

/** A reader within 120 points of the newest message follows new ones, and any other keeps their position. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
const INITIAL_ROW_COUNT = 15;

interface MessageListProps {
  threadId: string;
  conversation: Conversation;
  onReport?: (message: Message) => void;
}

export function MessageList({ threadId, conversation, onReport }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const today = getSeoulDate(useNow());
  const listRef = useRef<FlatList<ChatRow>>(null);
  const { thread, party, closure } = conversation;
  const { history, rows } = useChatRows(threadId);
  const unreadCount = thread && party ? thread[`${party}_unread_count`] : 0;
  useMarkThreadRead(threadId, unreadCount, getData(history)?.[0]?.sequence);

  const newestEntry = rows[0]?.entry;
  const newestUnsentId = newestEntry && isQueued(newestEntry) ? newestEntry.id : null;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  function renderRow({ item: { entry, separatorDate, isTimeShown } }: { item: ChatRow }): ReactElement {
    const senderId = isQueued(entry) ? user.id : entry.sender_id;
    const sender = thread && getChatParty(thread, senderId);
    const otherName = thread && sender ? formatPartyName(thread, sender) : '';
    return (
      <MessageRow
        entry={entry}
        dayLabel={separatorDate && formatDayLabel(separatorDate, today)}
        // An operator sees the professional on the right.
        isOutgoing={party ? senderId === user.id : sender === 'pro'}
        senderName={senderId === user.id ? t('chat.message.own') : otherName}
        isSenderShown={party === null}
        isTimeShown={isTimeShown}
        onReport={onReport}
      />
    );
  }

  if (rows.length === 0) {
    const isWritable = party !== null && closure === null;
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        <ResourceView resource={history} skeleton={<BubblesSkeleton />}>
          {() => (
            <>
              <MaskingNotice conversation={conversation} />
              <EmptyState
                illustration="empty_chat"
                title={t(isWritable ? 'chat.empty.title' : 'chat.empty.readOnly')}
                body={isWritable ? t('chat.empty.body') : undefined}
              />
            </>
          )}
        </ResourceView>
      </ScrollView>
    );
  }
  // An inverted list keeps the newest message above the composer when the keyboard shortens it.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // A covered list has no height, so it reaches its end again after every page.
      onEndReached={() => navigation.isFocused() && history.loadMore()}
      onEndReachedThreshold={0.5}
      ListFooterComponent={<HistoryStatus history={history} conversation={conversation} />}
      ListFooterComponentStyle={styles.historyStatus}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: GUTTER },
  emptyContent: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
  historyStatus: { paddingVertical: SPACE.xs },
});
