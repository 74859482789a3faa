import type { ReactElement } from 'react';

import { RADIUS, TOUCH_TARGET } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import type { HapticKind } from '../../lib/haptics';
import { CountBadge, formatBadgeLabel } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by the screen reader. */
  label: string;
  onPress: () => void;
  variant?: 'soft' | 'primary' | 'plain';
  shape?: 'square' | 'round';
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  haptic?: HapticKind;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  shape = 'square',
  size = TOUCH_TARGET,
  badgeCount = 0,
  isDisabled = false,
  haptic,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const fills = { soft: palette.control, primary: palette.text, plain: undefined };
  return (
    <Touchable
      onPress={onPress}
      haptic={haptic}
      disabled={isDisabled}
      aria-label={formatBadgeLabel(label, badgeCount)}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'round' ? RADIUS.round : RADIUS.tile,
        backgroundColor: fills[variant],
        opacity: isDisabled ? 0.35 : 1,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={variant === 'primary' ? 'onText' : 'text'} />
      <CountBadge count={badgeCount} style={{ position: 'absolute', top: -4, right: -4 }} />
    </Touchable>
  );
}
