import { useWindowDimensions, type TextStyle } from 'react-native';

import { TEXT_SCALES, TYPE_STYLES, type TypeVariant } from '../../constants/typography';
import { usePreferencesStore } from '../../stores/preferences';

/** Below this width, measured in unscaled text, content that stands side by side no longer fits. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

function useTextScale(): number {
  return usePreferencesStore((state) => TEXT_SCALES[state.textSize]);
}

/** Applies the app's text size, and leaves the rest of the variant's range to the system's. */
export function useTypeStyle(variant: TypeVariant): { style: TextStyle; maxFontSizeMultiplier: number } {
  const { maxScale, fontSize, lineHeight, ...style } = TYPE_STYLES[variant];
  const scale = Math.min(useTextScale(), maxScale);
  return {
    style: { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    maxFontSizeMultiplier: maxScale / scale,
  };
}

/** The rendered line height of `variant`, with the app's and the system's text size. */
export function useLineHeight(variant: TypeVariant): number {
  const { fontScale } = useWindowDimensions();
  const { lineHeight, maxScale } = TYPE_STYLES[variant];
  return lineHeight * Math.min(fontScale * useTextScale(), maxScale);
}

/** Tells whether the text is so large for the screen that columns should stack. */
export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useTextScale()) < MIN_SIDE_BY_SIDE_WIDTH;
}
