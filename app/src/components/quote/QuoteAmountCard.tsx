import type { Quote } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/format';
import { Amount, HeroCard, HeroCardFooter, Text } from '../ui';

export function QuoteAmountCard({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="secondary" color="textSecondary">
        {t('quote.detail.amount')}
      </Text>
      <Amount krw={quote.total_krw} size="large" />
      <HeroCardFooter
        note={t('quote.visitFrom', { date: formatDate(quote.earliest_visit) })}
        highlight={t('quote.detail.validUntil', { date: formatDate(quote.valid_until, 'short') })}
      />
    </HeroCard>
  );
}
