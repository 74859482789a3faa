import {
  getLatestPaymentQuery,
  getOrderPayableState,
  getRequestPayableState,
  paths,
  type PayableState,
  type Payment,
  type PaymentTarget,
} from '@bulbit/domain';

import { getPaymentPhase, type PaymentPhase } from '../../lib/payment/phase';
import { combineResources, mapResource, type Resource } from '../core/resource';
import { useLiveDocument, useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

export interface TargetStatus {
  state: PayableState;
  phase: PaymentPhase;
  latestPayment: Payment | null;
}

export function usePaymentStatus(target: PaymentTarget): Resource<TargetStatus | null> {
  const user = useUser();
  const resources = combineResources({
    request: useLiveDocument(target.kind === 'request' ? paths.request(target.id) : null),
    order: useLiveDocument(target.kind === 'order' ? paths.order(target.id) : null),
    payments: useLiveList(getLatestPaymentQuery(user.id, target)),
  });
  return mapResource(resources, ({ request, order, payments }) => {
    const state = request ? getRequestPayableState(request) : order && getOrderPayableState(order);
    const latestPayment = payments[0] ?? null;
    return state && { state, latestPayment, phase: getPaymentPhase(state, latestPayment) };
  });
}
