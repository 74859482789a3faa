import type { Quote } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { formatAge, formatDate, joinParts } from '../../lib/format';
import { localize } from '../../lib/i18n';
import { getShownQuoteStatus, QUOTE_STATUS_TONES } from '../../lib/pro/labels';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { Amount, Badge, Card, IllustrationTile, ItemRow, Row, Text } from '../ui';

/** A professional's own quote with its status, for lists. It opens the quote. */
export function ProQuoteCard({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const status = getShownQuoteStatus(quote, now);
  const { tasks, space_type, district } = quote.request;
  return (
    <Card onPress={() => navigation.navigate('ProQuote', { quoteId: quote.id })}>
      <ItemRow
        leading={<IllustrationTile name={getTasksIllustration(tasks)} />}
        title={formatTasks(tasks)}
        description={joinParts([t(`common.space.${space_type}`), localize(district.short_name)])}
        trailing={<Amount krw={quote.total_krw} size="small" />}
      />
      <Row wrap justify="space-between">
        <Badge tone={QUOTE_STATUS_TONES[status]} label={t(`pro.quote.status.${status}.label`)} />
        <Text variant="caption" color="textSecondary">
          {status === 'sent'
            ? t('pro.quote.validUntilDate', { date: formatDate(quote.valid_until) })
            : formatAge(quote.created_at, now)}
        </Text>
      </Row>
    </Card>
  );
}
