import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Text as NativeText } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { SPACE } from '../../constants/layout';
import { useServices } from '../../hooks/core/useServices';
import { usePalette } from '../../hooks/ui/theme';
import { animateTo } from '../../lib/motion';
import { Entrance } from './Entrance';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Column } from './Stack';
import { Text } from './Text';

const SLIDE_DISTANCE = 56;

interface QuestionHeaderProps {
  /** Counts from 1. */
  step: number;
  stepCount: number;
  onBack: () => void;
  onClose?: () => void;
}

/** Back, the counter, Close and the progress line of a one-question-at-a-time flow. */
export function QuestionHeader({ step, stepCount, onBack, onClose }: QuestionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const progress = useSharedValue(step / stepCount);
  useEffect(() => progress.set(animateTo(step / stepCount, 'step')), [progress, step, stepCount]);
  const progressStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <View>
      <Header
        onBack={onBack}
        title={
          <Text
            role="img"
            aria-label={t('common.stepCounter', { step, total: stepCount })}
            variant="mono"
            color="textSecondary"
          >{`${step} / ${stepCount}`}</Text>
        }
        action={onClose && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
      />
      <View style={[styles.line, { backgroundColor: palette.divider }]}>
        <Animated.View style={[styles.line, { backgroundColor: palette.text }, progressStyle]} />
      </View>
    </View>
  );
}

interface QuestionProps {
  title: string;
  description?: string;
  /** 1 when the user moved forward to this question, and -1 when back. */
  direction?: 1 | -1;
  children?: ReactNode;
}

/** A question as the heading, then its answers. When it mounts it slides in and takes the screen reader's focus. */
export function Question({ title, description, direction = 1, children }: QuestionProps): ReactElement {
  const { focusScreenReader } = useServices();
  const headingRef = useRef<NativeText>(null);
  useEffect(() => {
    if (headingRef.current) focusScreenReader(headingRef.current);
  }, [focusScreenReader]);

  return (
    <Entrance fromX={direction * SLIDE_DISTANCE} style={styles.question}>
      <Column gap="xs" style={styles.heading}>
        <Text ref={headingRef} role="heading" variant="question">
          {title}
        </Text>
        {description && <Text color="textSecondary">{description}</Text>}
      </Column>
      {children}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  line: { height: 3 },
  question: { gap: SPACE.md },
  heading: { paddingTop: SPACE.xxl, paddingBottom: SPACE.sm },
});
