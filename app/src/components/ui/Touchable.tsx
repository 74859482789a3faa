import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { addHaptic, type HapticKind } from '../../lib/haptics';
import { animateTo, PRESSED_SCALE } from '../../lib/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. It shrinks while pressed. */
export function Touchable({
  onPress,
  haptic,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(animateTo(PRESSED_SCALE, 'press'))}
      onPressOut={() => scale.set(animateTo(1, 'release'))}
      onPress={addHaptic(onPress, haptic)}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
