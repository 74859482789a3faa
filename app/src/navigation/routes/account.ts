import { ROLES } from '@bulbit/domain';

import { ActionLogScreen } from '../../screens/account/ActionLogScreen';
import { BusinessScreen } from '../../screens/account/BusinessScreen';
import { DelayedDeletionsScreen } from '../../screens/account/DelayedDeletionsScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { HelpScreen } from '../../screens/account/HelpScreen';
import { LicensesScreen } from '../../screens/account/LicensesScreen';
import { PolicyScreen } from '../../screens/account/PolicyScreen';
import { RestrictedAccountScreen } from '../../screens/account/RestrictedAccountScreen';
import { defineRoute, type Audience, type RouteDefinition } from '../routeDefinition';

const EVERY_AUDIENCE: Audience[] = ['signed_out', 'signing_up', 'restricted', ...ROLES];

export const accountRoutes: RouteDefinition[] = [
  defineRoute('RestrictedAccount', RestrictedAccountScreen, ['restricted']),
  defineRoute('DeleteAccount', DeleteAccountScreen, ['customer', 'pro', 'restricted']),
  defineRoute('Help', HelpScreen, ROLES),
  defineRoute('Business', BusinessScreen, EVERY_AUDIENCE),
  defineRoute('Policy', PolicyScreen, EVERY_AUDIENCE),
  defineRoute('Licenses', LicensesScreen, EVERY_AUDIENCE),
  defineRoute('ActionLog', ActionLogScreen, ['operator']),
  defineRoute('DelayedDeletions', DelayedDeletionsScreen, ['operator']),
];
