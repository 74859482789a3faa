import { paths, type WorkRequest } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionCard } from '../../components/notification/PushPermissionCard';
import { CompareQuotesButton } from '../../components/quote/CompareQuotesButton';
import { QuoteList } from '../../components/quote/QuoteList';
import { CancelRequestButton } from '../../components/request/detail/CancelRequestButton';
import { NextStepsCard } from '../../components/request/detail/NextStepsCard';
import { OwnRequestFacts } from '../../components/request/detail/OwnRequestFacts';
import { RequestHero } from '../../components/request/detail/RequestHero';
import { ProSummaryCard } from '../../components/review/ProSummaryCard';
import {
  Button,
  Footer,
  Header,
  ListGroup,
  ListRow,
  ResourceView,
  Screen,
  SectionTitle,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useRequestProgress } from '../../hooks/request/useRequestProgress';

function LoadedRequest({ request }: { request: WorkRequest }): ReactElement {
  const { t } = useTranslation();
  const progress = useRequestProgress(request);
  const { stage, action, job, openAction } = progress;
  const isTakingQuotes = stage === 'open' || stage === 'quoted';

  function renderFooter(): ReactElement | null {
    if (!action || (action === 'compare' && request.quote_count < 2)) return null;
    return (
      <Footer>
        {action === 'compare' ? (
          <CompareQuotesButton requestId={request.id} />
        ) : (
          <Button label={t(`request.action.${action}`)} onPress={() => openAction(action)} />
        )}
      </Footer>
    );
  }

  return (
    <Screen header={<Header title={t('request.detail.title')} />} footer={renderFooter()} scrollKey={stage}>
      <RequestHero request={request} progress={progress} />
      {(stage === 'quoted' || stage === 'accepted') && <QuoteList request={request} />}
      {isTakingQuotes && <PushPermissionCard reason="quotes" />}
      {stage === 'open' && <NextStepsCard request={request} />}
      {job && <ProSummaryCard proId={job.pro_id} />}
      {job && (stage === 'completed' || stage === 'refunded') && (
        <ListGroup>
          <ListRow icon="tool" title={t('request.detail.viewJob')} onPress={() => openAction('open_job')} />
          {action !== 'request_again' && (
            <ListRow
              icon="repeat"
              title={t('request.action.request_again')}
              onPress={() => openAction('request_again')}
            />
          )}
        </ListGroup>
      )}
      <SectionTitle title={t('request.detail.factsTitle')} />
      <OwnRequestFacts request={request} />
      {isTakingQuotes && <CancelRequestButton requestId={request.id} />}
    </Screen>
  );
}

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const resource = useLiveDocument(paths.request(route.params.requestId));
  const request = getData(resource);
  if (request) return <LoadedRequest request={request} />;
  return (
    <Screen header={<Header title={t('request.detail.title')} />}>
      <ResourceView resource={resource} />
    </Screen>
  );
}
