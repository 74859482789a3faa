import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { Text } from './Text';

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
      {hint && (
        <Text aria-live="polite" variant="secondary" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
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
