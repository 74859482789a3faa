import { ProOnboardingScreen } from '../../screens/pro/ProOnboardingScreen';
import { VerificationStatusScreen } from '../../screens/pro/VerificationStatusScreen';
import { ProSettingsScreen } from '../../screens/pro/ProSettingsScreen';
import { ProRequestScreen } from '../../screens/pro/ProRequestScreen';
import { ProQuoteScreen } from '../../screens/pro/ProQuoteScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const proRoutes: RouteDefinition[] = [
  defineRoute('ProOnboarding', ProOnboardingScreen, ['pro']),
  defineRoute('VerificationStatus', VerificationStatusScreen, ['pro']),
  defineRoute('ProSettings', ProSettingsScreen, ['pro']),
  defineRoute('ProRequest', ProRequestScreen, ['pro'], 'feed/:requestId'),
  defineRoute('ProQuote', ProQuoteScreen, ['pro']),
];
