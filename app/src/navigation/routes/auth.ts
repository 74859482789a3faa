import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const authRoutes: RouteDefinition[] = [
  defineRoute('Welcome', WelcomeScreen, ['signed_out']),
  defineRoute('SignUp', SignUpScreen, ['signing_up']),
];
