import { MAX_STAR_COUNT } from '@bulbit/domain';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE } from '../../constants/layout';
import { Column, Row, Star, Text, Touchable } from '../ui';

const SCORES = range(1, MAX_STAR_COUNT + 1);
const SCORE_KEYS = ['veryPoor', 'poor', 'okay', 'good', 'excellent'] as const;

export function StarRow({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('review.starCount', { count: stars })} gap="xxs">
      {SCORES.map((score) => (
        <Star key={score} size={16} isFilled={score <= stars} />
      ))}
    </Row>
  );
}

/** `stars` is 0 until the user chooses. */
export function StarInput({
  stars,
  onChange,
}: {
  stars: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const scoreKey = SCORE_KEYS[stars - 1];
  return (
    <Column align="center" gap="sm" style={{ paddingVertical: SPACE.md }}>
      <Row role="radiogroup" aria-label={t('review.stars')} gap="xs">
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-checked={score === stars}
            aria-label={t('review.starCount', { count: score })}
            haptic="selection"
            onPress={() => onChange(score)}
          >
            <Star size={52} isFilled={score <= stars} />
          </Touchable>
        ))}
      </Row>
      <Text aria-live="polite" variant="title" align="center" color={scoreKey ? 'text' : 'textSecondary'}>
        {t(scoreKey ? `review.score.${scoreKey}` : 'review.starsMissing')}
      </Text>
    </Column>
  );
}
