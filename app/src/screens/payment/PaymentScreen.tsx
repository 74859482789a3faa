import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentDue } from '../../components/payment/PaymentDue';
import { PaymentClosed, PaymentSuccess } from '../../components/payment/PaymentOutcome';
import { Header, ResourceView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { usePaymentStatus } from '../../hooks/payment/usePaymentStatus';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const { target } = route.params;
  const resource = usePaymentStatus(target);
  const status = getData(resource);

  if (!status) {
    return (
      <Screen header={<Header title={t('payment.title')} />}>
        <ResourceView resource={resource} />
      </Screen>
    );
  }
  const { state, phase, latestPayment } = status;
  if (state.status === 'closed') return <PaymentClosed target={target} latestPayment={latestPayment} />;
  if (state.status === 'paid') return <PaymentSuccess target={target} amountKrw={state.payable.amountKrw} />;
  return <PaymentDue target={target} payable={state.payable} phase={phase} latestPayment={latestPayment} />;
}
