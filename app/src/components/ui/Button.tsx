import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { BUTTON_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import type { HapticKind } from '../../lib/haptics';
import { Icon, type IconName } from './Icon';
import { InverseSurface } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'soft' | 'card' | 'brand' | 'danger' | 'plain' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { label: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { label: 'onText', fill: 'text' },
  outline: { label: 'text', border: 'outline' },
  soft: { label: 'text', fill: 'control' },
  card: { label: 'text', fill: 'card' },
  brand: { label: 'onBrand', fill: 'brand' },
  danger: { label: 'onDanger', fill: 'dangerFill' },
  plain: { label: 'textSecondary' },
  link: { label: 'text' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A `large` button fills its column; a `small` one is as wide as its label. */
  size?: 'large' | 'small';
  /** Before the label. */
  icon?: IconName;
  /** At the right edge. A large primary button has an arrow by default. */
  endIcon?: IconName | null;
  /** A count or an `Amount`, in a pill at the right edge of a primary button. */
  detail?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores presses without looking disabled. */
  isGuarded?: boolean;
  haptic?: HapticKind;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  endIcon = variant === 'primary' && size === 'large' ? 'arrow-right' : null,
  detail,
  isDisabled = false,
  isLoading = false,
  isGuarded = false,
  haptic,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isStacked = useIsStacked();
  const colors = VARIANT_COLORS[variant];
  const hasDetail = Boolean(detail) && !isLoading;
  const isLabelAtStart = Boolean(detail ?? endIcon);

  return (
    <Touchable
      onPress={onPress}
      haptic={haptic}
      disabled={isDisabled || isLoading || isGuarded}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        styles[size],
        colors.fill && { backgroundColor: palette[colors.fill] },
        colors.border && { borderColor: palette[colors.border], borderWidth: 1 },
        !colors.fill && !colors.border && styles.textOnly,
        hasDetail && (isStacked ? styles.stacked : styles.withDetail),
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={colors.label} />}
      <Text
        variant={size === 'large' && variant !== 'link' ? 'barTitle' : 'bodyStrong'}
        color={colors.label}
        align={isLabelAtStart ? 'left' : 'center'}
        style={[styles.label, isLabelAtStart && styles.startLabel, variant === 'link' && styles.link]}
      >
        {label}
      </Text>
      {isLoading && <ActivityIndicator aria-hidden color={palette[colors.label]} />}
      {hasDetail && (
        <View style={[styles.detail, { backgroundColor: palette.textInset }]}>
          <InverseSurface>
            {typeof detail === 'string' ? <Text variant="secondaryStrong">{detail}</Text> : detail}
          </InverseSurface>
        </View>
      )}
      {!isLoading && !hasDetail && endIcon && <Icon name={endIcon} color={colors.label} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACE.xxl },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg, maxWidth: '100%' },
  textOnly: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: SPACE.xs },
  withDetail: { paddingRight: SPACE.sm },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-start', rowGap: SPACE.xs },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1 },
  startLabel: { flexGrow: 1 },
  link: { textDecorationLine: 'underline' },
  detail: {
    maxWidth: '100%',
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.sheet,
  },
});
