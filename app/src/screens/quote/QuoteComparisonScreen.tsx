import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonTable } from '../../components/quote/ComparisonTable';
import { QuoteSortChips } from '../../components/quote/QuoteSortChips';
import {
  EmptyState,
  Footnote,
  Header,
  ResourceView,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components/ui';
import { TOUCH_TARGET } from '../../constants/layout';
import type { ScreenProps } from '../../constants/routes';
import { useRequestQuotes } from '../../hooks/quote/useRequestQuotes';
import { sortQuotes, type QuoteSortOrder } from '../../lib/quote/comparison';

export function QuoteComparisonScreen({ route, navigation }: ScreenProps<'QuoteComparison'>): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<QuoteSortOrder>('price');
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={TOUCH_TARGET} width="75%" radius="round" />
      <SkeletonBlock height={480} radius="card" />
    </Skeleton>
  );
  return (
    <Screen header={<Header title={t('quote.comparison.title')} />}>
      <ResourceView resource={useRequestQuotes(route.params.requestId)} skeleton={skeleton}>
        {(quotes) =>
          quotes.length === 0 ? (
            <EmptyState
              illustration="empty_quotes"
              title={t('quote.comparison.empty')}
              action={{ label: t('common.goBack'), onPress: navigation.goBack }}
            />
          ) : (
            <>
              <QuoteSortChips order={order} onChange={setOrder} />
              <Footnote icon="check" text={t('quote.comparison.legend', { count: quotes.length })} />
              <ComparisonTable quotes={sortQuotes(quotes, order)} />
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
