import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProQuoteCard } from '../../components/pro/ProQuoteCard';
import { RequestHero } from '../../components/pro/RequestHero';
import { RequestPlaceholder } from '../../components/pro/RequestPlaceholder';
import { RequestFacts } from '../../components/request/RequestFacts';
import { Button, Footer, Footnote, Header, Notice, Screen, SectionTitle } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useHasQuoteDraft } from '../../hooks/pro/useHasQuoteDraft';
import { useQuotableRequest } from '../../hooks/pro/useQuotableRequest';

export function ProRequestScreen({ route, navigation }: ScreenProps<'ProRequest'>): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const resource = useQuotableRequest(requestId);
  const hasDraft = useHasQuoteDraft(requestId);
  const header = <Header title={t('pro.request.title')} />;
  if (resource.status !== 'ready') {
    return (
      <Screen header={header}>
        <RequestPlaceholder resource={resource} />
      </Screen>
    );
  }

  const { request, refusal_reason: refusalReason, latestQuote } = resource.data;
  const freshLabel = t(latestQuote?.status === 'sent' ? 'pro.quote.replace' : 'pro.editor.title');
  const footer = refusalReason === null && (
    <Footer>
      <Button
        label={hasDraft ? t('pro.request.resumeDraft') : freshLabel}
        onPress={() => navigation.navigate('QuoteEditor', { requestId })}
      />
    </Footer>
  );
  return (
    <Screen header={header} footer={footer}>
      <RequestHero request={request} isOpen={refusalReason === null} />
      {refusalReason && latestQuote?.status !== 'accepted' && <Notice text={t(`errors.${refusalReason}`)} />}
      {latestQuote && (
        <>
          <SectionTitle title={t('pro.quote.title')} />
          <ProQuoteCard quote={latestQuote} />
          <SectionTitle title={t('job.requestTitle')} />
        </>
      )}
      <RequestFacts request={request} />
      <Footnote icon="lock" text={t('pro.request.addressNote')} />
    </Screen>
  );
}
