import { getOtherParty, type Message } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatFooter } from '../../components/chat/ChatFooter';
import { ChatMenu } from '../../components/chat/ChatMenu';
import { MessageList } from '../../components/chat/MessageList';
import { PinnedSubject } from '../../components/chat/PinnedSubject';
import { ReportSheet } from '../../components/operator/ReportSheet';
import { Button, Footer, Header, ResourceView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useConversation } from '../../hooks/chat/useConversation';
import { formatPartyName } from '../../lib/chat/labels';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const conversation = useConversation(threadId);
  const { threadResource, thread, party, quote, job } = conversation;
  const [isChoosingMessage, setIsChoosingMessage] = useState(false);
  const [reportedMessage, setReportedMessage] = useState<Message | null>(null);

  function endReport(): void {
    setIsChoosingMessage(false);
    setReportedMessage(null);
  }

  const otherParty = party && getOtherParty(party);
  const hasMenu = thread && party && otherParty && thread[`${otherParty}_name`] !== null;
  const header = (
    <Header
      title={thread && otherParty ? formatPartyName(thread, otherParty) : t('chat.title')}
      action={
        hasMenu && (
          <ChatMenu thread={thread} party={party} onReportMessage={() => setIsChoosingMessage(true)} />
        )
      }
    />
  );

  if (threadResource.status === 'failed' || (threadResource.status === 'ready' && !thread)) {
    return (
      <Screen header={header}>
        <ResourceView resource={threadResource} />
      </Screen>
    );
  }

  const footer = isChoosingMessage ? (
    <Footer hint={t('chat.chooseMessage')}>
      <Button variant="soft" label={t('common.cancel')} onPress={endReport} />
    </Footer>
  ) : (
    <ChatFooter threadId={threadId} conversation={conversation} />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {quote && <PinnedSubject quote={quote} job={job} />}
      <MessageList
        threadId={threadId}
        conversation={conversation}
        onReport={isChoosingMessage ? setReportedMessage : undefined}
      />
      {reportedMessage && (
        <ReportSheet
          target={{ kind: 'message', thread_id: threadId, message_id: reportedMessage.id }}
          onClose={endReport}
        />
      )}
    </Screen>
  );
}
