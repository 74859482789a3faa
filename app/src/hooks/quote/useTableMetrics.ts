import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, SPACE } from '../../constants/layout';
import { useTypeStyle } from '../ui/typography';

interface TableMetrics {
  /** The drawn size of `secondary` text, with the app's and the system's text size applied. */
  fontSize: number;
  /** The width inside a full-width card. */
  cardWidth: number;
}

export function useTableMetrics(): TableMetrics {
  const { width, fontScale } = useWindowDimensions();
  const { style, maxFontSizeMultiplier } = useTypeStyle('secondary');
  return {
    fontSize: Number(style.fontSize) * Math.min(fontScale, maxFontSizeMultiplier),
    cardWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * (GUTTER + SPACE.lg),
  };
}
