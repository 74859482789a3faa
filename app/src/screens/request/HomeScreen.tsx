import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationButton } from '../../components/notification/NotificationButton';
import { DraftCard } from '../../components/request/home/DraftCard';
import { NewRequestCard } from '../../components/request/home/NewRequestCard';
import { RequestCard } from '../../components/request/home/RequestCard';
import { TaskTiles } from '../../components/request/home/TaskTiles';
import { EmptyState, PagedList, Screen, SectionTitle, TabHeader } from '../../components/ui';
import { getData } from '../../hooks/core/resource';
import { useUser } from '../../hooks/core/useUser';
import { useCatalogPrefetch } from '../../hooks/material/useCatalogPrefetch';
import { useCustomerRequests } from '../../hooks/request/useCustomerRequests';
import { localizeText } from '../../lib/i18n';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const requests = useCustomerRequests();
  const latestRequest = getData(requests)?.[0];
  useCatalogPrefetch();

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          hasUserText
          caption={latestRequest && localizeText(latestRequest.district.name)}
          title={t('request.home.greeting', { name: user.display_name })}
        >
          <NotificationButton />
        </TabHeader>
      }
    >
      <PagedList
        resource={requests}
        renderItem={(request) => <RequestCard request={request} />}
        header={
          <>
            <DraftCard />
            <NewRequestCard />
            <TaskTiles />
            <SectionTitle title={t('request.home.myRequests')} />
          </>
        }
        empty={
          <EmptyState
            illustration="empty_requests"
            title={t('request.home.empty')}
            body={t('request.home.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
