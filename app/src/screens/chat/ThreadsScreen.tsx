import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadCard } from '../../components/chat/ThreadCard';
import { NotificationButton } from '../../components/notification/NotificationButton';
import { PushPermissionCard } from '../../components/notification/PushPermissionCard';
import { EmptyState, PagedList, Screen, TabHeader } from '../../components/ui';
import { useThreads } from '../../hooks/chat/useThreads';
import { getData } from '../../hooks/core/resource';
import { useNow } from '../../hooks/core/useNow';
import { useParty } from '../../hooks/core/useUser';

export function ThreadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const party = useParty();
  const now = useNow();
  const threads = useThreads(party);

  function openFirstStep(): void {
    if (party === 'pro') navigation.navigate('Tabs', { screen: 'Feed' });
    else navigation.navigate('RequestWizard');
  }
  const header = (
    <TabHeader title={t('chat.title')}>
      <NotificationButton />
    </TabHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        resource={threads}
        renderItem={(thread) => <ThreadCard thread={thread} party={party} now={now} />}
        footer={Boolean(getData(threads)?.length) && <PushPermissionCard reason="messages" />}
        empty={
          <EmptyState
            illustration="empty_chat"
            title={t('chat.threads.emptyTitle')}
            body={t(`chat.threads.emptyBody.${party}`)}
            action={{ label: t(`chat.threads.emptyAction.${party}`), onPress: openFirstStep }}
          />
        }
      />
    </Screen>
  );
}
