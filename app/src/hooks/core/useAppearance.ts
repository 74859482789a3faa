import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from '../../constants/colors';
import { i18n } from '../../lib/i18n';
import { usePreferencesStore } from '../../stores/preferences';
import { useServices } from './useServices';

export function useAppScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferencesStore((state) => state.theme);
  return theme === 'system' ? systemScheme : theme;
}

export function useNativeThemeSync(): void {
  const { setNativeTheme } = useServices();
  const theme = usePreferencesStore((state) => state.theme);
  useLayoutEffect(() => setNativeTheme?.(theme), [setNativeTheme, theme]);
}

/** Applies the chosen language. By default that is Korean on a Korean device and English on any other. */
export function useLanguageSync(): void {
  const [{ languageCode }] = useLocales();
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguage = (languageCode ?? 'ko') === 'ko' ? 'ko' : 'en';
  const language = preference === 'system' ? deviceLanguage : preference;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
