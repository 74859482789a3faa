import { listEarningsMonths, type Earnings, type EarningsMonth } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useNow } from '../../hooks/core/useNow';
import { createStylesHook } from '../../hooks/ui/theme';
import { formatDate, formatKrw, joinParts } from '../../lib/format';
import { Card, Column, CountingAmount, IconButton, Row, Text, Touchable } from '../ui';

const MONTH_COUNT = 6;
const BAR_HEIGHT = { min: 4, max: 104 };

interface MonthBarProps {
  entry: EarningsMonth;
  maxKrw: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthBar({ entry, maxKrw, isSelected, onPress }: MonthBarProps): ReactElement {
  const styles = useStyles();
  const date = `${entry.month}-01`;
  const height = Math.max(BAR_HEIGHT.min, (entry.net_krw / maxKrw) * BAR_HEIGHT.max);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'yearMonth')}, ${formatKrw(entry.net_krw)}`}
      haptic="selection"
      onPress={onPress}
      style={styles.month}
    >
      <View style={styles.track}>
        <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
      </View>
      <Text variant="tabLabel" color={isSelected ? 'text' : 'textSecondary'}>
        {formatDate(date, 'month')}
      </Text>
    </Touchable>
  );
}

/** The net of the jobs completed in each month, six months at a time. A bar shows its month's total. */
export function EarningsChart({ earnings }: { earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(MONTH_COUNT - 1);

  const entries = listEarningsMonths(earnings, { now, monthCount: MONTH_COUNT, monthOffset });
  const selected = entries[selectedIndex];
  const maxKrw = Math.max(1, ...entries.map(({ net_krw }) => net_krw));
  const hasEarlierMonths = Object.keys(earnings.months).some((month) =>
    entries.every((entry) => month < entry.month),
  );

  return (
    <Card>
      <Row wrap justify="space-between">
        {selected && (
          <Column gap="xxs" style={styles.total}>
            <Text variant="secondary" color="textSecondary">
              {joinParts([
                formatDate(`${selected.month}-01`, 'yearMonth'),
                t('payout.earnings.jobCount', { count: selected.job_count }),
              ])}
            </Text>
            <CountingAmount krw={selected.net_krw} />
          </Column>
        )}
        {(hasEarlierMonths || monthOffset > 0) && (
          <Row gap="xs">
            <IconButton
              icon="chevron-left"
              label={t('payout.earnings.earlier')}
              isDisabled={!hasEarlierMonths}
              onPress={() => setMonthOffset(monthOffset + MONTH_COUNT)}
            />
            <IconButton
              icon="chevron-right"
              label={t('payout.earnings.later')}
              isDisabled={monthOffset === 0}
              onPress={() => setMonthOffset(monthOffset - MONTH_COUNT)}
            />
          </Row>
        )}
      </Row>
      <View role="radiogroup" aria-label={t('payout.earnings.chart')} style={styles.chart}>
        {entries.map((entry, index) => (
          <MonthBar
            key={entry.month}
            entry={entry}
            maxKrw={maxKrw}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  total: { flexShrink: 1 },
  // The chart reaches into the card's padding, so that six touch targets fit on the narrowest phone.
  chart: { flexDirection: 'row', marginHorizontal: -SPACE.md },
  month: { flex: 1, alignItems: 'center', gap: SPACE.sm },
  track: { width: '60%', height: BAR_HEIGHT.max, justifyContent: 'flex-end' },
  bar: { borderRadius: RADIUS.badge, backgroundColor: palette.chartNeutral },
  selectedBar: { backgroundColor: palette.brand },
}));
