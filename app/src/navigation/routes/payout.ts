import { BankAccountScreen } from '../../screens/payout/BankAccountScreen';
import { OperatorPayoutsScreen } from '../../screens/payout/OperatorPayoutsScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const payoutRoutes: RouteDefinition[] = [
  defineRoute('BankAccount', BankAccountScreen, ['pro']),
  defineRoute('OperatorPayouts', OperatorPayoutsScreen, ['operator']),
];
