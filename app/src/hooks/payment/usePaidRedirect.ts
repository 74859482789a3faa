import type { PaymentTarget } from '@bulbit/domain';
import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { playHaptic } from '../../lib/haptics';

const SUCCESS_DURATION_MS = 1400;

/** Opens the job or the order directly above the tabs, because the quote or the cart no longer applies. */
export function usePaidRedirect({ kind, id }: PaymentTarget): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      playHaptic('success');
      const destination =
        kind === 'request'
          ? { name: 'JobDetail', params: { jobId: id } }
          : { name: 'OrderDetail', params: { orderId: id } };
      const timer = setTimeout(
        () =>
          navigation.dispatch((state) =>
            CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), destination] }),
          ),
        SUCCESS_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }, [navigation, kind, id]),
  );
}
