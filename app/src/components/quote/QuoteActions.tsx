import { getThreadId, type Quote } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { RootParams } from '../../constants/routes';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { QuoteAcceptance } from '../../hooks/quote/useAcceptQuote';
import type { CustomerQuoteStatus } from '../../lib/quote/customerStatus';
import { AdaptiveCell, AdaptiveRow, Button, CountingAmount, Footer } from '../ui';

/** On a narrower screen the full label leaves no room for the amount beside the Chat button. */
const FULL_LABEL_MIN_WIDTH = 375;

interface QuoteActionsProps {
  quote: Quote;
  customerStatus: CustomerQuoteStatus;
  acceptance: QuoteAcceptance;
}

function MainAction({ quote, customerStatus, acceptance }: QuoteActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  const isOnline = useIsOnline();
  const isNarrow = useWindowDimensions().width < FULL_LABEL_MIN_WIDTH;
  const requestId = quote.request_id;

  switch (customerStatus) {
    case 'acceptable':
      return (
        <Button
          label={t(isNarrow ? 'quote.detail.acceptShort' : 'quote.detail.accept')}
          detail={<CountingAmount krw={acceptance.totalKrw} size="small" />}
          isDisabled={!isOnline}
          isLoading={acceptance.isPending}
          haptic="step"
          onPress={acceptance.start}
        />
      );
    case 'awaiting_payment':
    case 'other_accepted':
      return (
        <Button
          label={t('quote.detail.openPayment')}
          onPress={() => navigation.navigate('Payment', { target: { kind: 'request', id: requestId } })}
        />
      );
    case 'booked':
    case 'other_booked':
      return (
        <Button
          label={t('quote.detail.openJob')}
          onPress={() => navigation.navigate('JobDetail', { jobId: requestId }, { pop: true })}
        />
      );
    default:
      return (
        <Button
          label={t('quote.detail.openRequest')}
          onPress={() => navigation.popTo('RequestDetail', { requestId })}
        />
      );
  }
}

export function QuoteActions(props: QuoteActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const threadId = getThreadId(props.quote.request_id, props.quote.pro_id);
  return (
    <Footer hint={props.customerStatus === 'acceptable' && !isOnline ? t('quote.detail.offline') : null}>
      <AdaptiveRow align="stretch">
        <Button
          size="small"
          variant="outline"
          label={t('quote.detail.chat')}
          onPress={() => navigation.navigate('Chat', { threadId })}
        />
        <AdaptiveCell>
          <MainAction {...props} />
        </AdaptiveCell>
      </AdaptiveRow>
    </Footer>
  );
}
