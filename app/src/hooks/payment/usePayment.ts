import {
  getReasonCode,
  reconcilePaymentContract,
  SECOND_MS,
  startPaymentContract,
  type Payable,
  type PaymentTarget,
} from '@bulbit/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent } from 'react';

import type { PaymentPhase } from '../../lib/payment/phase';
import { showErrorToast } from '../../lib/toast';
import { useAction, useCallable, type Action } from '../core/useCallable';
import { useIsOnline } from '../core/useIsOnline';
import { useOnForeground } from '../core/useOnForeground';
import { useServices } from '../core/useServices';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Asks the server for the result on opening, on resuming, on reconnecting, and repeatedly while one is due. */
function useAutomaticReconcile(target: PaymentTarget, { dueAt }: Payable, phase: PaymentPhase): void {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const isActive = useIsFocused() && isOnline;
  // The next poll and the server's sweep both repeat a failed call.
  const { run } = useCallable(reconcilePaymentContract, { onError: noop });

  function reconcilePending(): void {
    if (isActive && (phase === 'unfinished' || phase === 'checking')) run({ target });
  }
  useOnForeground(reconcilePending);

  const handleActivation = useEffectEvent(reconcilePending);
  const handlePoll = useEffectEvent(() => {
    if (phase === 'checking' || dueAt <= clock.getTime()) run({ target });
  });
  useEffect(() => {
    if (!isActive) return;
    handleActivation();
    const timer = setInterval(() => handlePoll(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);
}

interface PaymentActions {
  /** Pending from the tap until the result of the browser step has been asked for. */
  pay: Action<void>;
  check: Action<void>;
}

export function usePayment(target: PaymentTarget, payable: Payable, phase: PaymentPhase): PaymentActions {
  const { backend, checkout } = useServices();
  const navigation = useNavigation();
  useAutomaticReconcile(target, payable, phase);

  const reconcile = (): Promise<null> => backend.call(reconcilePaymentContract, { target });
  const pay = useAction(
    async () => {
      const { checkout_url } = await backend.call(startPaymentContract, {
        target,
        amount_krw: payable.amountKrw,
      });
      if (!navigation.isFocused()) return;
      await checkout.open(checkout_url);
      await reconcile();
    },
    { onError: (error) => getReasonCode(error) !== 'payment_already_made' && showErrorToast(error) },
  );
  return { pay, check: useAction(reconcile) };
}
