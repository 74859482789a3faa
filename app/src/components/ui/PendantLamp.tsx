import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { PALETTES } from '../../constants/colors';

const { brand, text } = PALETTES.dark;

/** The brand's lamp, for dark surfaces. Its cord starts at the top edge. */
export function PendantLamp({ width }: { width: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 1.4} viewBox="0 0 240 336">
        <Defs>
          <RadialGradient id={gradientId} cx="120" cy="212" r="120" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={brand} stopOpacity={0.6} />
            <Stop offset="0.55" stopColor={brand} stopOpacity={0.2} />
            <Stop offset="1" stopColor={brand} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="120" cy="212" r="120" fill={`url(#${gradientId})`} />
        <Circle cx="120" cy="188" r="31" fill={brand} />
        <Rect x="117.5" width="5" height="96" fill={text} />
        <Rect x="103" y="92" width="34" height="26" rx="8" fill={text} />
        <Path d="M38 188a82 75 0 0 1 164 0z" fill={text} />
      </Svg>
    </View>
  );
}
