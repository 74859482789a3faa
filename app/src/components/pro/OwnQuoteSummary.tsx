import { getQuoteNet } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import type { OwnQuote } from '../../hooks/pro/useOwnQuote';
import { formatDate, formatDateTime, formatKrw, joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { getShownQuoteStatus, QUOTE_STATUS_TONES } from '../../lib/pro/labels';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { QuoteTable } from '../quote/QuoteTable';
import {
  Amount,
  Badge,
  Card,
  Column,
  Divider,
  HeroCard,
  HeroCardFooter,
  Icon,
  IllustrationTile,
  ItemRow,
  Row,
  Text,
  ValueRow,
} from '../ui';

export function OwnQuoteSummary({ quote, job }: OwnQuote): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getShownQuoteStatus(quote, useNow());
  const statusKey = job ? 'paid' : status;
  const { tasks, space_type, district } = quote.request;
  return (
    <>
      <HeroCard>
        <Row wrap justify="space-between">
          <Badge tone={QUOTE_STATUS_TONES[status]} label={t(`pro.quote.status.${statusKey}.label`)} />
          <Text variant="secondary" color="textSecondary">
            {formatDateTime(quote.created_at)}
          </Text>
        </Row>
        <Amount krw={quote.total_krw} size="large" />
        <HeroCardFooter note={t(`pro.quote.status.${statusKey}.body`)} />
      </HeroCard>
      <Card onPress={() => navigation.navigate('ProRequest', { requestId: quote.request_id })}>
        <Row>
          <Column grow>
            <ItemRow
              leading={<IllustrationTile name={getTasksIllustration(tasks)} />}
              title={formatTasks(tasks)}
              description={joinParts([t(`common.space.${space_type}`), localizeText(district.short_name)])}
            />
          </Column>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Card>
      <QuoteTable quote={quote} />
      <Card>
        <ValueRow label={t('pro.quote.earliestVisit')} value={formatDate(quote.earliest_visit)} />
        <ValueRow label={t('pro.quote.validUntil')} value={formatDate(quote.valid_until)} />
        {(status === 'sent' || status === 'accepted') && (
          <>
            <ValueRow label={t('pro.quote.fee')} value={`−${formatKrw(quote.fee_krw)}`} />
            <Divider />
            <ValueRow isStrong label={t('pro.quote.net')} value={<Amount krw={getQuoteNet(quote)} />} />
          </>
        )}
      </Card>
      {quote.note ? (
        <Card gap="xs">
          <Text variant="secondaryStrong" color="textSecondary">
            {t('pro.quote.note')}
          </Text>
          <Text>{quote.note}</Text>
        </Card>
      ) : null}
    </>
  );
}
