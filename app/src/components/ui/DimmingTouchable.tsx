import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { addHaptic } from '../../lib/haptics';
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
      onPress={addHaptic(onPress, haptic)}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
