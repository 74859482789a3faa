import type { Quote } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsStacked } from '../../hooks/ui/typography';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { formatDate } from '../../lib/format';
import { formatProName, formatRating } from '../../lib/quote/comparisonRows';
import { AdaptiveCell, AdaptiveRow, Amount, Avatar, Badge, Card, Row, Star, Text } from '../ui';
import { CostBar } from './CostBar';

interface QuoteCardProps {
  quote: Quote;
  maxTotalKrw: number;
  isLowest: boolean;
  isEarliest: boolean;
}

export function QuoteCard({ quote, maxTotalKrw, isLowest, isEarliest }: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  const isNarrow = useIsNarrow();
  const name = formatProName(quote);
  const isRated = quote.pro.rating_count > 0;
  return (
    <Card onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}>
      <AdaptiveRow gap={isStacked ? 'xs' : 'md'}>
        {!isStacked && !isNarrow && <Avatar name={name} size={44} isVerified />}
        <AdaptiveCell gap="xxs">
          <Text variant="title" numberOfLines={isStacked ? undefined : 2}>
            {name}
          </Text>
          <Row gap="xs">
            {isRated && <Star />}
            <Text grow variant="secondary" color="textSecondary">
              {isRated ? formatRating(quote) : t('review.rating.new')}
            </Text>
          </Row>
        </AdaptiveCell>
        <Amount krw={quote.total_krw} />
      </AdaptiveRow>
      <CostBar quote={quote} maxTotalKrw={maxTotalKrw} />
      <Row wrap gap="xs">
        {quote.status === 'accepted' && <Badge tone="warning" icon="check" label={t('quote.chosen')} />}
        <Badge icon="calendar" label={t('quote.visitFrom', { date: formatDate(quote.earliest_visit) })} />
        {isLowest && <Badge tone="success" label={t('quote.lowest')} />}
        {isEarliest && <Badge tone="success" label={t('quote.earliest')} />}
      </Row>
    </Card>
  );
}
