import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { SheetHost } from '../components/ui';
import { APP_SCHEME, type RootParams } from '../constants/routes';
import { usePalette } from '../hooks/ui/theme';
import { navigationRef } from '../lib/navigationRef';
import { useIsMotionReduced } from '../lib/motion';
import type { Audience, RouteDefinition } from './routeDefinition';
import { ROUTES } from './routes';

const INITIAL_ROUTES: Record<Audience, keyof RootParams> = {
  signed_out: 'Welcome',
  signing_up: 'SignUp',
  restricted: 'RestrictedAccount',
  customer: 'Tabs',
  pro: 'Tabs',
  operator: 'Tabs',
};

const Stack = createStackNavigator<RootParams>();

function createLinking(
  routes: RouteDefinition[],
  initialRouteName: keyof RootParams,
): LinkingOptions<RootParams> {
  const screens = Object.fromEntries(routes.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
  return { enabled: true, prefixes: [`${APP_SCHEME}://`], config: { initialRouteName, screens } };
}

/** Registers the routes of `audience` alone. `children` mount beside the screens and can navigate. */
export function RootNavigator({
  audience,
  children,
}: {
  audience: Audience;
  children?: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const routes = useMemo(() => ROUTES.filter(({ audiences }) => audiences.includes(audience)), [audience]);
  const linking = useMemo(() => createLinking(routes, INITIAL_ROUTES[audience]), [routes, audience]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <Stack.Navigator
          initialRouteName={INITIAL_ROUTES[audience]}
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            ...(isMotionReduced ? { animation: 'fade' } : TransitionPresets.SlideFromRightIOS),
          }}
        >
          {routes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {children}
      </SheetHost>
    </NavigationContainer>
  );
}
