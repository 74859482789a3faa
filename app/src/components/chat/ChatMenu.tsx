import { getOtherParty, type ChatParty, type Thread } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/core/useUser';
import { useSetUserBlock } from '../../hooks/operator/useBlocks';
import { formatPartyName } from '../../lib/chat/labels';
import { ReportSheet } from '../operator/ReportSheet';
import { ConfirmSheet, IconButton, ListGroup, ListRow, Sheet } from '../ui';

interface ChatMenuProps {
  thread: Thread;
  party: ChatParty;
  onReportMessage: () => void;
}

/** The header's button, with the sheets that it leads to. */
export function ChatMenu({ thread, party, onReportMessage }: ChatMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [sheet, setSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const setBlock = useSetUserBlock(closeSheet);
  const otherParty = getOtherParty(party);
  const otherId = thread[`${otherParty}_id`];

  function openProfile(): void {
    closeSheet();
    navigation.navigate('ProProfile', { proId: otherId });
  }
  function startMessageReport(): void {
    closeSheet();
    onReportMessage();
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('chat.menu.label')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title={formatPartyName(thread, otherParty)} onClose={closeSheet}>
          <ListGroup>
            {otherParty === 'pro' && (
              <ListRow icon="user" title={t('chat.menu.profile')} onPress={openProfile} />
            )}
            {thread.last_sequence > 0 && (
              <ListRow
                icon="message-circle"
                title={t('chat.menu.reportMessage')}
                onPress={startMessageReport}
              />
            )}
            <ListRow icon="flag" title={t('chat.menu.reportUser')} onPress={() => setSheet('report')} />
            {!thread.blocker_ids.includes(user.id) && (
              <ListRow
                isDestructive
                icon="slash"
                title={t('operator.block.action')}
                onPress={() => setSheet('block')}
              />
            )}
          </ListGroup>
        </Sheet>
      )}
      {sheet === 'report' && (
        <ReportSheet target={{ kind: 'profile', user_id: otherId }} onClose={closeSheet} />
      )}
      {sheet === 'block' && (
        <ConfirmSheet
          isDestructive
          title={t('operator.block.title')}
          description={t('operator.block.effect')}
          confirmLabel={t('operator.block.action')}
          isLoading={setBlock.isPending}
          onConfirm={() => setBlock.run({ user_id: otherId, is_blocked: true })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
