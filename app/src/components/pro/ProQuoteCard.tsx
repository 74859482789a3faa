import type { Quote } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { formatAge, formatDate } from '../../lib/format';
import { getShownQuoteStatus, QUOTE_STATUS_TONES } from '../../lib/pro/labels';
import { Badge } from '../ui';
import { WorkCard } from '../job/WorkCard';

/** A professional's own quote with its status, for lists. It opens the quote. */
export function ProQuoteCard({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const status = getShownQuoteStatus(quote, now);
  return (
    <WorkCard
      request={quote.request}
      amountKrw={quote.total_krw}
      badge={<Badge tone={QUOTE_STATUS_TONES[status]} label={t(`pro.quote.status.${status}.label`)} />}
      note={
        status === 'sent'
          ? t('pro.quote.validUntilDate', { date: formatDate(quote.valid_until) })
          : formatAge(quote.created_at, now)
      }
      onPress={() => navigation.navigate('ProQuote', { quoteId: quote.id })}
    />
  );
}
