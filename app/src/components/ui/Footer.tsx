import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { Text } from './Text';

/** A line above a button. Renders nothing without `text`. */
export function ButtonHint({ text }: { text?: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Text aria-live="polite" variant="barNote" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

interface FooterProps {
  /** A line above the buttons, such as what is missing while the button is disabled. */
  hint?: string | null;
  children: ReactNode;
}

/** The pinned buttons of a `Screen` or a `Sheet`. */
export function Footer({ hint, children }: FooterProps): ReactElement {
  const palette = usePalette();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, { paddingBottom, borderTopColor: palette.divider }]}>
      <ButtonHint text={hint} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
