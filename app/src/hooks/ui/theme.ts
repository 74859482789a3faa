import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '../../constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the scheme of the nearest surface: inside a dark card it is `dark` in both themes. */
export function useSurfaceScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useSurfaceScheme()];
}

/** Builds a style sheet for each scheme once, and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useSurfaceScheme()];
  };
}
