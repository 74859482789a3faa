import { getOtherParty } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../hooks/chat/useConversation';
import { useUser } from '../../hooks/core/useUser';
import { formatPartyName } from '../../lib/chat/labels';
import { UnblockButton } from '../operator/UnblockButton';
import { Footer, Notice } from '../ui';
import { Composer } from './Composer';

/** The composer, or the reason for which the user cannot write. */
export function ChatFooter({
  threadId,
  conversation,
}: {
  threadId: string;
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { thread, party, job, closure, isUnpaid } = conversation;

  if (!party) {
    return (
      <Footer>
        <Notice icon="eye" text={t('chat.operatorNotice')} />
      </Footer>
    );
  }
  if (!thread || !closure) {
    return <Composer threadId={threadId} party={party} hasJob={job !== null} isUnpaid={isUnpaid} />;
  }

  const otherParty = getOtherParty(party);
  return (
    <Footer>
      {closure === 'chat_blocked' && thread.blocker_ids.includes(user.id) ? (
        <Notice icon="slash" text={t('chat.blockedByYou')}>
          <UnblockButton
            userId={thread[`${otherParty}_id`]}
            name={formatPartyName(thread, otherParty)}
            variant="card"
          />
        </Notice>
      ) : (
        <Notice icon="lock" text={t(`errors.${closure}`)} />
      )}
    </Footer>
  );
}
