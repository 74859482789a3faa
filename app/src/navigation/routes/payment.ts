import { PaymentScreen } from '../../screens/payment/PaymentScreen';
import { FailedRefundsScreen } from '../../screens/payment/FailedRefundsScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const paymentRoutes: RouteDefinition[] = [
  defineRoute('Payment', PaymentScreen, ['customer']),
  defineRoute('FailedRefunds', FailedRefundsScreen, ['operator']),
];
