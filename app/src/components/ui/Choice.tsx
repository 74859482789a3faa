import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { IllustrationName } from '../../constants/illustrations';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { animateTo } from '../../lib/motion';
import { Icon, type IconName } from './Icon';
import { IconTile, IllustrationTile } from './Illustration';
import { Column, Row } from './Stack';
import { InverseSurface } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChoiceRole = 'checkbox' | 'radio';

function CheckFill({ role }: { role: ChoiceRole }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(0.5);
  useEffect(() => scale.set(animateTo(1, 'check')), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[styles.mark, styles[role], styles.checked, scaleStyle]}>
      <Icon name="check" size={16} color="onBrand" />
    </Animated.View>
  );
}

export function CheckMark({
  isChecked,
  role = 'checkbox',
}: {
  isChecked: boolean;
  role?: ChoiceRole;
}): ReactElement {
  const styles = useStyles();
  return isChecked ? (
    <CheckFill role={role} />
  ) : (
    <View style={[styles.mark, styles[role], styles.unchecked]} />
  );
}

interface ChoiceProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: ChoiceRole;
  style?: StyleProp<ViewStyle>;
}

function ChoiceCard({
  isSelected,
  onPress,
  role = 'radio',
  style,
  children,
}: ChoiceProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      <InverseSurface isInverse={isSelected}>{children}</InverseSurface>
    </Touchable>
  );
}

function ChoiceMark({ isSelected, role = 'radio' }: ChoiceProps): ReactNode {
  return (isSelected || role === 'checkbox') && <CheckMark isChecked={isSelected} role={role} />;
}

function ChoiceLabel({ title, description }: ChoiceProps): ReactElement {
  return (
    <Column grow gap="xxs">
      <Text variant="title">{title}</Text>
      {description && (
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      )}
    </Column>
  );
}

/** A full-width option. With large text its picture gives way to the words. */
export function ChoiceRow({
  illustration,
  icon,
  ...props
}: ChoiceProps & { illustration?: IllustrationName; icon?: IconName }): ReactElement {
  const styles = useStyles();
  const hasPicture = !useIsStacked() && Boolean(illustration ?? icon);
  return (
    <ChoiceCard {...props}>
      <Row gap="md" style={hasPicture ? styles.pictureRow : styles.textRow}>
        {hasPicture && illustration && <IllustrationTile name={illustration} />}
        {hasPicture && icon && <IconTile name={icon} size={52} />}
        <ChoiceLabel {...props} />
        <ChoiceMark {...props} />
      </Row>
    </ChoiceCard>
  );
}

/** An option with a large picture, for a two-column grid. */
export function ChoiceTile({
  illustration,
  ...props
}: ChoiceProps & { illustration: IllustrationName }): ReactElement {
  const styles = useStyles();
  return (
    <ChoiceCard {...props}>
      <IllustrationTile name={illustration} size={108} style={styles.tilePicture} />
      <Row style={styles.textRow}>
        <ChoiceLabel {...props} />
      </Row>
      <View style={styles.tileMark}>
        <ChoiceMark {...props} />
      </View>
    </ChoiceCard>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.text, backgroundColor: palette.text },
  pictureRow: { paddingRight: SPACE.xs },
  textRow: { padding: SPACE.xs },
  tilePicture: { width: '100%' },
  // On the picture, because beside the label it would rewrap the words of a narrow tile.
  tileMark: { position: 'absolute', top: SPACE.lg, right: SPACE.lg },
  mark: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
  checkbox: { borderRadius: RADIUS.badge },
  radio: { borderRadius: RADIUS.round },
  checked: { backgroundColor: palette.brand },
  unchecked: { borderWidth: 1.5, borderColor: palette.outline },
}));
