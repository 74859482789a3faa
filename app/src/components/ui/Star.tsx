import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/ui/theme';

export function Star({ size = 14, isFilled = true }: { size?: number; isFilled?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="m12 2 3.1 6.3 6.9 1-5 4.8 1.2 6.9L12 17.8 5.8 21 7 14.1 2 9.3l6.9-1z"
          fill={isFilled ? palette.brand : palette.control}
          stroke={isFilled ? palette.warning : palette.outline}
          strokeWidth={size > 24 ? 0.8 : 1.4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
