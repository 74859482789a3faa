import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen, ToastHost } from './components/ui';
import { PALETTES } from './constants/colors';
import { FONT_ASSETS } from './constants/fonts';
import { useAppScheme, useLanguageSync, useNativeThemeSync } from './hooks/core/useAppearance';
import { useConnectionSync } from './hooks/core/useConnectionSync';
import { ServicesContext } from './hooks/core/useServices';
import { ColorSchemeContext } from './hooks/ui/theme';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './services/types';
import { openDeviceStores } from './stores/persistence';

void preventAutoHideAsync();

function ThemedApp(): ReactElement {
  const scheme = useAppScheme();
  useNativeThemeSync();
  useLanguageSync();
  useConnectionSync();
  return (
    <ColorSchemeContext value={scheme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <SafeAreaProvider>
          <KeyboardProvider>
            <ToastHost>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <SessionGate />
              </ErrorBoundary>
            </ToastHost>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresOpen, setAreStoresOpen] = useState(false);
  useEffect(() => void openDeviceStores().then(() => setAreStoresOpen(true)), []);

  if (!areStoresOpen || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <ThemedApp />
    </ServicesContext>
  );
}
