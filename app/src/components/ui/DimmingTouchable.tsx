import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { playHaptic } from '../../lib/haptics';
import type { TouchableProps } from './Touchable';

const PRESSED_STYLE = { opacity: 0.5 };

/** Dims while pressed. It has no animated value, so a grid of many mounts faster than with `Touchable`. */
export function DimmingTouchable({
  onPress,
  haptic,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
