import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { ColorSchemeContext, usePalette } from '../../hooks/ui/theme';
import { subscribeToToasts, type ToastMessage } from '../../lib/toast';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** A toast starts below the header, so that Back and Close stay reachable. */
const TOP_OFFSET = TOUCH_TARGET + SPACE.lg;
const ICONS = {
  info: { name: 'info', color: 'text' },
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

function ToastEntrance({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  // The library applies the safe area on iOS only.
  const marginTop = TOP_OFFSET + (Platform.OS === 'ios' ? 0 : insets.top);
  return (
    <Entrance fromY={-SPACE.lg} style={{ marginTop }}>
      {children}
    </Entrance>
  );
}

/** The library removes a toast only when it has a presence component. */
function ToastPresence({ children }: { children: ReactNode }): ReactNode {
  return children;
}

const useToast = createToastHook(ToastEntrance, ToastPresence);

function Toast({
  message: { text, kind = 'info', action },
  onClose,
}: {
  message: ToastMessage;
  onClose: () => void;
}): ReactElement {
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACE.md;
  return (
    <Row
      role="alert"
      gap="md"
      style={{
        width,
        minHeight: 56,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
        boxShadow: `0 8px 24px ${palette.shadow}, 0 2px 6px ${palette.shadow}`,
      }}
    >
      <Icon {...ICONS[kind]} />
      <Text grow variant="bodyStrong">
        {text}
      </Text>
      {action && (
        <Button
          size="small"
          variant="link"
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

function ToastListener(): null {
  const toast = useToast();
  const handleMessage = useEffectEvent((message: ToastMessage) => {
    AccessibilityInfo.announceForAccessibility(message.text);
    toast.closeAll();
    toast.show({
      placement: 'top',
      duration: message.action ? ACTION_DURATION_MS : DURATION_MS,
      render: ({ id }) => (
        // A light, raised surface stays distinct on the dark card that starts most screens, in both themes.
        <ColorSchemeContext value="light">
          <Toast message={message} onClose={() => toast.close(id)} />
        </ColorSchemeContext>
      ),
    });
  });
  useEffect(() => subscribeToToasts((message) => handleMessage(message)), []);
  return null;
}

/** Shows the messages of `showToast` above its children, one at a time. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastListener />
        {children}
      </ToastProvider>
    </OverlayProvider>
  );
}
