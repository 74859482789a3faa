import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useLineHeight } from '../../hooks/ui/typography';
import { Icon } from './Icon';
import { AdaptiveCell, AdaptiveRow, Column, Row } from './Stack';
import { Text } from './Text';

const DOT_SIZE = 24;

export interface TimelineStep {
  title: string;
  /** A time or a short status, at the right edge. */
  detail?: string;
  description?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Centers each dot on its title's first line, at every text size.
  const top = (useLineHeight('body') - DOT_SIZE) / 2;
  return (
    <View>
      {steps.map(({ title, detail, description, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} accessible gap="md" align="stretch">
            <Column align="center" style={{ top }}>
              <View role="img" aria-label={t(`common.timeline.${state}`)} style={[styles.dot, styles[state]]}>
                {state === 'done' && <Icon name="check" size={14} color="onBrand" />}
                {state === 'failed' && <Icon name="x" size={14} color="onDanger" />}
              </View>
              {!isLast && <View style={[styles.line, state === 'done' && styles.done]} />}
            </Column>
            <Column grow gap="xxs" style={!isLast && styles.spaced}>
              <AdaptiveRow gap="xs">
                <AdaptiveCell>
                  <Text
                    variant={state === 'current' ? 'bodyStrong' : 'body'}
                    color={state === 'upcoming' ? 'textSecondary' : 'text'}
                  >
                    {title}
                  </Text>
                </AdaptiveCell>
                {detail && (
                  <Text variant="secondary" color="textSecondary">
                    {detail}
                  </Text>
                )}
              </AdaptiveRow>
              {description && (
                <Text variant="secondary" color="textSecondary">
                  {description}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  done: { backgroundColor: palette.successFill },
  current: { backgroundColor: palette.brand, boxShadow: `0 0 0 4px ${palette.warningTint}` },
  upcoming: { borderWidth: 1.5, borderColor: palette.outline },
  failed: { backgroundColor: palette.dangerFill },
  line: { flex: 1, width: 2, backgroundColor: palette.divider },
  spaced: { paddingBottom: SPACE.xl },
}));
