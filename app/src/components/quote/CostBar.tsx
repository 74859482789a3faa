import { getQuoteSubtotals, QUOTE_COST_FIELDS, type Quote, type QuoteCostField } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { formatNumber } from '../../lib/format';
import { Column, Row, Text } from '../ui';

const COST_COLORS: Record<QuoteCostField, ColorName> = {
  travel_krw: 'chartNeutral',
  material_krw: 'brand',
  labor_krw: 'text',
};

/** A quote's three costs as one bar, which has the full width at `maxTotalKrw`. */
export function CostBar({ quote, maxTotalKrw }: { quote: Quote; maxTotalKrw: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const subtotals = getQuoteSubtotals(quote.lines);
  return (
    <Column gap="sm">
      <Row aria-hidden gap="xxs" style={[styles.bar, { width: `${(100 * quote.total_krw) / maxTotalKrw}%` }]}>
        {QUOTE_COST_FIELDS.filter((field) => subtotals[field] > 0).map((field) => (
          <View
            key={field}
            style={[
              styles.mark,
              { flexGrow: subtotals[field], backgroundColor: palette[COST_COLORS[field]] },
            ]}
          />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {QUOTE_COST_FIELDS.map((field) => (
          <Row key={field} gap="xs" style={styles.legendItem}>
            <View style={[styles.mark, { backgroundColor: palette[COST_COLORS[field]] }]} />
            <Text variant="caption" color="textSecondary" style={styles.legendItem}>
              {`${t(`quote.costShort.${field}`)} ${formatNumber(subtotals[field])}`}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: SPACE.xxxl },
  mark: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
  legend: { columnGap: SPACE.md, rowGap: SPACE.xxs },
  legendItem: { flexShrink: 1 },
});
