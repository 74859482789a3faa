import type { Quote } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/format';
import { Amount, HeroCard, HeroCardFooter, Text } from '../ui';

export function QuoteAmountCard({
  quote,
  isAcceptable,
}: {
  quote: Quote;
  isAcceptable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="secondary" color="textSecondary">
        {t('quote.detail.amount')}
      </Text>
      <Amount krw={quote.total_krw} size="large" />
      <HeroCardFooter
        note={t('quote.visitFrom', { date: formatDate(quote.earliest_visit) })}
        highlight={
          isAcceptable ? t('quote.detail.validUntil', { date: formatDate(quote.valid_until, 'short') }) : null
        }
      />
    </HeroCard>
  );
}
