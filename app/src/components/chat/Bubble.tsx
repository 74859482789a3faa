import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { Column, Text } from '../ui';

interface TextBubbleProps {
  text: string;
  /** Precedes the text for the screen reader, which cannot tell the two sides apart. */
  senderName: string;
  variant: 'incoming' | 'outgoing' | 'unsent' | 'hidden';
}

const TEXT_COLORS = {
  incoming: 'text',
  outgoing: 'onText',
  unsent: 'onText',
  hidden: 'textSecondary',
} as const;

export function TextBubble({ text, senderName, variant }: TextBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${senderName}: ${text}`}
      style={[styles.bubble, styles[variant]]}
    >
      <Text selectable color={TEXT_COLORS[variant]}>
        {text}
      </Text>
    </View>
  );
}

interface BubbleLayoutProps {
  isOutgoing: boolean;
  /** The time or the delivery status. It stands beside the bubble, and under it with large text. */
  aside?: ReactNode;
  children: ReactNode;
}

export function BubbleLayout({ isOutgoing, aside, children }: BubbleLayoutProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const side = isOutgoing ? 'flex-end' : 'flex-start';
  const rowDirection = isOutgoing ? 'row-reverse' : 'row';
  return (
    <Column
      gap={isStacked ? 'xxs' : 'sm'}
      align={isStacked ? side : 'flex-end'}
      style={{ flexDirection: isStacked ? 'column' : rowDirection }}
    >
      <View style={isStacked ? styles.wideContent : styles.content}>{children}</View>
      {aside}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { flexShrink: 1, maxWidth: '76%' },
  wideContent: { maxWidth: '92%' },
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.card, borderWidth: 1 },
  incoming: { borderBottomLeftRadius: SPACE.xs, borderColor: palette.divider, backgroundColor: palette.card },
  outgoing: { borderBottomRightRadius: SPACE.xs, borderColor: palette.text, backgroundColor: palette.text },
  unsent: {
    borderBottomRightRadius: SPACE.xs,
    borderColor: palette.textSecondary,
    backgroundColor: palette.textSecondary,
  },
  hidden: { borderStyle: 'dashed', borderColor: palette.outline },
}));
