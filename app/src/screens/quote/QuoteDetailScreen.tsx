import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '../../components/operator/ReportSheet';
import { AcceptanceSheets } from '../../components/quote/AcceptanceSheets';
import { QuoteActions } from '../../components/quote/QuoteActions';
import { QuoteAmountCard } from '../../components/quote/QuoteAmountCard';
import { QuoteMaterialsCard } from '../../components/quote/QuoteMaterialsCard';
import { QuoteNote } from '../../components/quote/QuoteNote';
import { QuoteTable } from '../../components/quote/QuoteTable';
import { LatestReviews } from '../../components/review/LatestReviews';
import { ProSummaryCard } from '../../components/review/ProSummaryCard';
import { Footnote, Header, IconButton, Notice, ResourceView, Screen } from '../../components/ui';
import type { Tone } from '../../constants/colors';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useNow } from '../../hooks/core/useNow';
import { useAcceptQuote } from '../../hooks/quote/useAcceptQuote';
import { useQuoteDetail, type QuoteDetail } from '../../hooks/quote/useQuoteDetail';
import { formatProName } from '../../lib/quote/comparisonRows';
import { getCustomerQuoteStatus, type CustomerQuoteStatus } from '../../lib/quote/customerStatus';

const STATUS_TONES: Partial<Record<CustomerQuoteStatus, Tone>> = {
  awaiting_payment: 'warning',
  booked: 'success',
};

function LoadedQuote({ detail }: { detail: QuoteDetail }): ReactElement {
  const { t } = useTranslation();
  const { quote, request } = detail;
  const customerStatus = getCustomerQuoteStatus(request, quote, useNow());
  const acceptance = useAcceptQuote(detail);
  const [isReporting, setIsReporting] = useState(false);
  const reportButton = (
    <IconButton icon="flag" label={t('quote.detail.report')} onPress={() => setIsReporting(true)} />
  );

  return (
    <Screen
      header={
        <Header title={t('quote.detail.titleFrom', { name: formatProName(quote) })} action={reportButton} />
      }
      footer={<QuoteActions quote={quote} customerStatus={customerStatus} acceptance={acceptance} />}
    >
      {customerStatus !== 'acceptable' && (
        <Notice
          tone={STATUS_TONES[customerStatus]}
          title={t(`quote.customerStatus.${customerStatus}.title`)}
          text={t(`quote.customerStatus.${customerStatus}.body`)}
        />
      )}
      <QuoteAmountCard quote={quote} isAcceptable={customerStatus === 'acceptable'} />
      <QuoteTable quote={quote} />
      {customerStatus === 'acceptable' && (
        <QuoteMaterialsCard
          lines={acceptance.materials}
          droppedCount={acceptance.droppedCount}
          onDrop={acceptance.dropMaterial}
          onRestore={acceptance.restoreMaterials}
        />
      )}
      {request.acceptance?.quote_id === quote.id && (
        <QuoteMaterialsCard lines={request.acceptance.materials} />
      )}
      <ProSummaryCard proId={quote.pro_id}>
        {quote.note ? <QuoteNote note={quote.note} /> : null}
      </ProSummaryCard>
      <Footnote text={t('quote.detail.intermediary')} />
      <LatestReviews proId={quote.pro_id} />
      <AcceptanceSheets detail={detail} acceptance={acceptance} />
      {isReporting && (
        <ReportSheet
          target={{ kind: 'profile', user_id: quote.pro_id }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
}

export function QuoteDetailScreen({ route }: ScreenProps<'QuoteDetail'>): ReactElement {
  const { t } = useTranslation();
  const resource = useQuoteDetail(route.params.quoteId);
  const detail = getData(resource);
  if (detail) return <LoadedQuote key={detail.quote.id} detail={detail} />;
  return (
    <Screen header={<Header title={t('quote.detail.title')} />}>
      <ResourceView resource={resource} />
    </Screen>
  );
}
