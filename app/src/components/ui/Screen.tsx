import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, GUTTER, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** A `Header`, `TabHeader` or `QuestionHeader`. */
  header?: ReactNode;
  /** A `Footer`, which stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. It then gets no gutters. */
  isScrollable?: boolean;
  /** A new value resets the scroll position. */
  scrollKey?: string;
  children: ReactNode;
}

type BodyProps = Omit<ScreenProps, 'header' | 'isScrollable'>;

function ScrollingBody({ footer, scrollKey, children }: BodyProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrolledKey = useRef(scrollKey);
  useLayoutEffect(() => {
    if (scrolledKey.current !== scrollKey) scrollRef.current?.scrollTo({ y: 0, animated: false });
    scrolledKey.current = scrollKey;
  }, [scrollKey]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight : 0) + SPACE.lg}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACE.xl : bottomPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        // The keyboard covers the home bar, so the footer's safe-area padding moves behind it.
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={{ backgroundColor: palette.page }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollKey,
  children,
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={!isScrollable}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <View style={[styles.fill, CONTENT_COLUMN, { paddingTop: insets.top }]}>
        {header}
        <OfflineBanner />
        {isScrollable ? (
          <ScrollingBody footer={footer} scrollKey={scrollKey}>
            {children}
          </ScrollingBody>
        ) : (
          <>
            <View style={styles.fill}>{children}</View>
            {footer}
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: GUTTER },
});
