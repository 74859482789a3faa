import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type SpaceName } from '../../constants/layout';
import { createStylesHook, usePalette } from '../../hooks/ui/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: SpaceName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'md', onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const cardStyle = [useStyles().card, { gap: SPACE[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: usePalette().divider }} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
