import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { GUTTER, RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A selected `checkbox` shows a check. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  iconColor?: ColorName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  iconColor,
  accessibilityLabel,
  style,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'onText' : 'text';
  const shownIcon = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      haptic="selection"
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? palette.text : palette.control }, style]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={iconColor ?? color} />}
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls through the screen's gutters. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollerContent: { gap: SPACE.sm, paddingHorizontal: GUTTER },
});
