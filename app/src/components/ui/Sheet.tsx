import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
  useEffectEvent,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { CONTENT_COLUMN, GUTTER, RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useTabBarOffset } from '../../hooks/ui/useBottomPadding';
import { SPRINGS } from '../../lib/motion';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SheetInputContext } from './TextInput';

const TALL_SNAP_POINTS = ['94%'];
const OPEN_INDEX = 0;
const CLOSE_DURATION_MS = 180;

const useOpenSheetCount = create<number>(() => 0);

/** Draws open sheets above its children, which the screen reader then skips. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </PortalProvider>
  );
}

interface SheetProps {
  title: string;
  description?: string;
  onClose: () => void;
  /**
   * `content` is as high as its children and scrolls them. `tall` fills the screen: its children are a
   * `SheetScrollView` or a bottom-sheet list, then a `Footer`.
   */
  height?: 'content' | 'tall';
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const hasTypedText = use(SheetInputContext)?.hasTypedText;
  // The Close button serves the screen reader.
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={hasTypedText ? OPEN_INDEX : 'close'}
      onPress={() => Keyboard.dismiss()}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Background({ style }: Pick<BottomSheetBackdropProps, 'style'>): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetScrollView(props: ComponentProps<typeof BottomSheetScrollView>): ReactElement {
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().content}
      {...props}
    />
  );
}

/**
 * Open while it is mounted, because a closed sheet can block touches on Android. The children render
 * through a portal, one pass after their parent, so a text input's state must live in a child component.
 * It is hidden, with its state kept, while another screen covers its own. Once text has been typed in it,
 * a backdrop tap or a downward drag no longer closes it.
 */
export function Sheet({
  title,
  description,
  onClose,
  height = 'content',
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarOffset() + SPACE.xs;
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const finishClosing = useEffectEvent(onClose);
  const isFocused = useIsFocused();
  const [hasTypedText, setHasTypedText] = useState(false);
  const inputState = useMemo(() => ({ hasTypedText, setHasTypedText }), [hasTypedText]);

  useEffect(() => {
    if (!isFocused) return;
    Keyboard.dismiss();
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isFocused]);
  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
    const timer = setTimeout(() => finishClosing(), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const startClosing = (): void => setIsClosing(true);
  useAndroidBack(startClosing, isFocused);

  const heading = (
    <Column style={styles.heading}>
      <Row align="flex-start" style={styles.titleRow}>
        <Text grow role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="x" label={t('common.close')} variant="plain" onPress={startClosing} />
      </Row>
      {description && (
        <Text color="textSecondary" style={styles.description}>
          {description}
        </Text>
      )}
    </Column>
  );

  return (
    <Portal>
      <View aria-hidden={!isFocused} style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}>
        <SheetInputContext value={inputState}>
          <BottomSheet
            ref={sheetRef}
            onClose={isClosing ? undefined : onClose}
            enablePanDownToClose={!hasTypedText}
            enableDynamicSizing={height === 'content'}
            snapPoints={height === 'tall' ? TALL_SNAP_POINTS : undefined}
            topInset={insets.top}
            animationConfigs={SPRINGS.sheet}
            keyboardBlurBehavior="restore"
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel=""
            backdropComponent={Backdrop}
            handleComponent={Handle}
            backgroundComponent={Background}
          >
            {height === 'tall' ? (
              <View role="dialog" aria-modal aria-label={title} style={styles.tall}>
                {heading}
                {children}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View role="dialog" aria-modal aria-label={title} style={CONTENT_COLUMN}>
                  {heading}
                  <View style={[styles.content, { paddingBottom }]}>{children}</View>
                </View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </SheetInputContext>
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook((palette) => ({
  // `display: 'none'` would reset the layout from which the sheet derives its position.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.md,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: palette.chartNeutral,
  },
  heading: { paddingBottom: SPACE.md },
  titleRow: { paddingLeft: GUTTER, paddingRight: SPACE.sm },
  title: { paddingVertical: 6 },
  description: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  tall: { flex: 1, ...CONTENT_COLUMN },
  content: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
}));
