import type { Payable, Payment, PaymentTarget } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { usePayment } from '../../hooks/payment/usePayment';
import type { PaymentPhase } from '../../lib/payment/phase';
import { Amount, Button, Footer, Footnote, Header, Notice, Screen } from '../ui';
import { AmountDueCard, PayableBreakdown } from './PayableSummary';
import { RefundStatus } from './RefundStatus';
import { UndoAcceptanceButton } from './UndoAcceptanceButton';

interface PaymentDueProps {
  target: PaymentTarget;
  payable: Payable;
  phase: PaymentPhase;
  latestPayment: Payment | null;
}

function AttemptNotice({
  phase,
  latestPayment,
}: Pick<PaymentDueProps, 'phase' | 'latestPayment'>): ReactElement | null {
  const { t } = useTranslation();
  if (phase === 'checking' || phase === 'unfinished') {
    const tone = phase === 'checking' ? 'warning' : 'neutral';
    return (
      <Notice
        tone={tone}
        icon="clock"
        title={t(`payment.${phase}.title`)}
        text={t(`payment.${phase}.body`)}
      />
    );
  }
  const reason = phase === 'failed' && latestPayment?.failure_reason;
  return reason ? (
    <Notice tone="danger" title={t('payment.failed.title')} text={t(`payment.failed.${reason}`)} />
  ) : null;
}

export function PaymentDue({ target, payable, phase, latestPayment }: PaymentDueProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pay, check } = usePayment(target, payable, phase);
  // An attempt is unfinished as long as its checkout is open, which needs no explanation.
  const shownPhase = pay.isPending && phase === 'unfinished' ? 'ready' : phase;
  const payLabel = shownPhase === 'failed' || shownPhase === 'unfinished' ? shownPhase : 'ready';

  const footer = (
    <Footer hint={isOnline ? null : t(phase === 'checking' ? 'common.offline.action' : 'payment.offline')}>
      {phase === 'checking' ? (
        <Button
          variant="outline"
          icon="refresh-cw"
          label={t('payment.checkAgain')}
          isDisabled={!isOnline}
          isLoading={check.isPending}
          onPress={check.run}
        />
      ) : (
        <Button
          label={t(`payment.pay.${payLabel}`)}
          detail={<Amount krw={payable.amountKrw} size="small" />}
          isDisabled={!isOnline}
          isLoading={pay.isPending}
          haptic="step"
          onPress={pay.run}
        />
      )}
    </Footer>
  );

  return (
    <Screen header={<Header title={t('payment.title')} />} footer={footer} scrollKey={shownPhase}>
      <AttemptNotice phase={shownPhase} latestPayment={latestPayment} />
      {latestPayment && latestPayment.captured_krw > 0 && <RefundStatus paymentId={latestPayment.id} />}
      <AmountDueCard payable={payable} />
      <PayableBreakdown payable={payable} />
      {payable.quote && <Footnote icon="shield" text={t('payment.escrow')} />}
      <Footnote icon="clock" text={t(`payment.window.${target.kind}`)} />
      {payable.quote && (
        <UndoAcceptanceButton
          requestId={target.id}
          quoteId={payable.quote.id}
          isDisabled={!isOnline || pay.isPending}
        />
      )}
    </Screen>
  );
}
