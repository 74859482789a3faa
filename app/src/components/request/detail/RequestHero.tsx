import { LIMITS, type WorkRequest } from '@bulbit/domain';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/ui/theme';
import { useIsStacked } from '../../../hooks/ui/typography';
import type { RequestProgress } from '../../../lib/request/progress';
import { formatTasks } from '../../../lib/request/summary';
import { AdaptiveCell, AdaptiveRow, Badge, Column, HeroCard, Row, Text } from '../../ui';

/** One segment for each professional who may quote. */
function QuoteMeter({ usedCount }: { usedCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('request.detail.quoteMeter', { used: usedCount, max: LIMITS.quoteCount })}
      gap="md"
      style={styles.meter}
    >
      <Row grow gap="xs">
        {range(LIMITS.quoteCount).map((index) => (
          <View key={index} style={[styles.segment, index < usedCount && styles.used]} />
        ))}
      </Row>
      <Text variant="mono" color="textSecondary">{`${usedCount}/${LIMITS.quoteCount}`}</Text>
    </Row>
  );
}

export function RequestHero({
  request,
  progress,
}: {
  request: WorkRequest;
  progress: RequestProgress;
}): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { stage, timeLeft } = progress;
  return (
    <HeroCard>
      <AdaptiveRow>
        <AdaptiveCell>
          <Text variant="secondary" color="textSecondary">
            {formatTasks(request.tasks)}
          </Text>
        </AdaptiveCell>
        {timeLeft && (
          <Column align={isStacked ? 'flex-start' : 'flex-end'}>
            <Badge tone="warning" label={timeLeft} />
          </Column>
        )}
      </AdaptiveRow>
      <Text role="heading" aria-live="polite" variant="heading">
        {t(`request.detail.headline.${stage}`, { count: request.quote_count })}
      </Text>
      {(stage === 'open' || stage === 'quoted') && <QuoteMeter usedCount={request.quoted_pro_ids.length} />}
      {(stage === 'cancelled' || stage === 'expired') && (
        <Text variant="secondary" color="textSecondary">
          {t('request.detail.closedBody')}
        </Text>
      )}
    </HeroCard>
  );
}

const useStyles = createStylesHook((palette) => ({
  meter: { paddingTop: SPACE.sm },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.round, backgroundColor: palette.outline, opacity: 0.4 },
  used: { backgroundColor: palette.brand, opacity: 1 },
}));
