import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { animateEntrance, useIsMotionReduced } from '../../lib/motion';

interface EntranceProps {
  children: ReactNode;
  /** The starting offset. With reduced motion the content only fades. */
  fromX?: number;
  fromY?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and slides its children in when it mounts. A new `key` plays it again. */
export function Entrance({ children, fromX = 0, fromY = 0, style }: EntranceProps): ReactElement {
  const isReduced = useIsMotionReduced();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(animateEntrance(isReduced)), [progress, isReduced]);

  const animatedStyle = useAnimatedStyle(() => {
    const remaining = isReduced ? 0 : 1 - progress.get();
    return {
      opacity: progress.get(),
      transform: [{ translateX: remaining * fromX }, { translateY: remaining * fromY }],
    };
  });
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
