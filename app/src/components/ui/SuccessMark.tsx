import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/ui/theme';
import { animateTo } from '../../lib/motion';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RING = 'M32 4a28 28 0 0 1 0 56a28 28 0 0 1 0-56';
const CHECK = 'M20 33l8.5 8.5L45 24';
/** At least the length of the longer path, the ring. */
const DASH_LENGTH = 180;

/** Draws a ring and a check when it mounts. */
export function SuccessMark({ size = 64 }: { size?: number }): ReactElement {
  const palette = usePalette();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(animateTo(1, 'sheet')), [progress]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: DASH_LENGTH * (1 - progress.get()) }));
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <AnimatedPath
          d={RING + CHECK}
          animatedProps={animatedProps}
          fill="none"
          stroke={palette.successFill}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={DASH_LENGTH}
        />
      </Svg>
    </View>
  );
}
