import type { Area } from '../core/area';
import { acceptQuote } from './acceptQuote';
import { revertOverdueAcceptances, undoAcceptance } from './closeUnpaid';
import { reconcileOpenPayments } from './reconcilePayment';
import { reconcileTarget } from './reconcileTarget';
import { retryDueRefunds, retryRefund } from './retryRefund';
import { startPayment } from './startPayment';

export const paymentArea: Area = {
  callables: [acceptQuote, undoAcceptance, startPayment, reconcileTarget, retryRefund],
  sweeps: [reconcileOpenPayments, revertOverdueAcceptances, retryDueRefunds],
};
