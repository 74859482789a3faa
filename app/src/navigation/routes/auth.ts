import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const authRoutes: RouteDefinition[] = [
  defineRoute('Welcome', WelcomeScreen, ['signed_out']),
  defineRoute('SignIn', SignInScreen, ['signed_out']),
  defineRoute('SignInCode', SignInCodeScreen, ['signed_out']),
  defineRoute('SignUp', SignUpScreen, ['signing_up']),
];
