import { ProOnboardingScreen } from '../../screens/pro/ProOnboardingScreen';
import { ProQuoteScreen } from '../../screens/pro/ProQuoteScreen';
import { ProRequestScreen } from '../../screens/pro/ProRequestScreen';
import { ProSettingEditorScreen } from '../../screens/pro/ProSettingEditorScreen';
import { ProSettingsScreen } from '../../screens/pro/ProSettingsScreen';
import { QuoteEditorScreen } from '../../screens/pro/QuoteEditorScreen';
import { VerificationDetailScreen } from '../../screens/pro/VerificationDetailScreen';
import { VerificationStatusScreen } from '../../screens/pro/VerificationStatusScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const proRoutes: RouteDefinition[] = [
  defineRoute('ProOnboarding', ProOnboardingScreen, ['pro']),
  defineRoute('VerificationStatus', VerificationStatusScreen, ['pro']),
  defineRoute('ProSettings', ProSettingsScreen, ['pro']),
  defineRoute('ProSettingEditor', ProSettingEditorScreen, ['pro']),
  defineRoute('ProRequest', ProRequestScreen, ['pro'], 'feed/:requestId'),
  defineRoute('QuoteEditor', QuoteEditorScreen, ['pro']),
  defineRoute('ProQuote', ProQuoteScreen, ['pro']),
  defineRoute('VerificationDetail', VerificationDetailScreen, ['operator']),
];
