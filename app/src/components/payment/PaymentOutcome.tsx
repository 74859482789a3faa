import type { Payment, PaymentTarget } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootParams } from '../../constants/routes';
import { usePaidRedirect } from '../../hooks/payment/usePaidRedirect';
import { Amount, Column, EmptyState, Header, Screen, SuccessMark, Text } from '../ui';
import { RefundStatus } from './RefundStatus';

export function PaymentSuccess({
  target,
  amountKrw,
}: {
  target: PaymentTarget;
  amountKrw: number;
}): ReactElement {
  const { t } = useTranslation();
  usePaidRedirect(target);
  return (
    <Screen>
      <Column grow role="alert" align="center" justify="center" gap="md">
        <SuccessMark size={88} />
        <Text role="heading" variant="heading" align="center">
          {t('payment.paid.title')}
        </Text>
        <Amount krw={amountKrw} size="large" />
        <Text color="textSecondary" align="center">
          {t(`payment.paid.${target.kind}`)}
        </Text>
      </Column>
    </Screen>
  );
}

export function PaymentClosed({
  target,
  latestPayment,
}: {
  target: PaymentTarget;
  latestPayment: Payment | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  const openTarget = (): void =>
    target.kind === 'request'
      ? navigation.popTo('RequestDetail', { requestId: target.id })
      : navigation.popTo('OrderDetail', { orderId: target.id });
  return (
    <Screen header={<Header title={t('payment.title')} />}>
      {latestPayment && <RefundStatus paymentId={latestPayment.id} />}
      <EmptyState
        illustration="payment_card"
        title={t(`payment.closed.${target.kind}.title`)}
        body={t('payment.closed.body')}
        action={{ label: t(`payment.closed.${target.kind}.action`), onPress: openTarget }}
      />
    </Screen>
  );
}
