import type { ReactElement, ReactNode } from 'react';

import { TONES, type Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Small buttons under the text. */
  children?: ReactNode;
}

export function Notice({
  text,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      style={{ padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: usePalette()[background] }}
    >
      <Row align="flex-start">
        <LineIcon name={icon} size={18} color={foreground} variant={title ? 'bodyStrong' : 'secondary'} />
        <Column grow gap="xs">
          {title && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="secondary" color={foreground}>
            {text}
          </Text>
        </Column>
      </Row>
      {children && <Row wrap>{children}</Row>}
    </Column>
  );
}

/** A quiet line of explanation with an icon, without a box. */
export function Footnote({ text, icon = 'info' }: { text: string; icon?: IconName }): ReactElement {
  return (
    <Row align="flex-start">
      <LineIcon name={icon} size={16} color="textSecondary" />
      <Text grow variant="secondary" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
