import type { Quote } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useTableMetrics } from '../../hooks/quote/useTableMetrics';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { joinParts } from '../../lib/format';
import {
  formatProName,
  getComparisonRows,
  type ComparisonCell,
  type ComparisonRow,
} from '../../lib/quote/comparisonRows';
import { Avatar, Button, Card, Column, Footnote, Icon, Row, Text, Touchable, ValueRow } from '../ui';

/** Heights and widths as multiples of the font size. Fixed heights keep the labels level with the columns. */
const ROW_HEIGHT = 2.7;
const NAME_HEIGHT = 3;
const NAME_WIDTH = 5.4;

const AVATAR_SIZE = 40;
const VISIBLE_COLUMN_COUNT = 3;

interface CellProps {
  row: ComparisonRow;
  cell: ComparisonCell | undefined;
  proName: string;
}

function CellValue({ row, cell, proName }: CellProps): ReactElement | null {
  const styles = useStyles();
  if (!cell) return null;
  return (
    <Row
      accessible
      role="img"
      aria-label={joinParts([proName, row.fullLabel, cell.text, cell.isBest && row.bestLabel])}
      gap="xxs"
      style={[styles.value, cell.isBest && styles.best]}
    >
      {cell.isBest && <Icon name="check" size={12} color="success" />}
      <Text
        variant={row.isHeading ? 'secondaryStrong' : 'secondary'}
        color={cell.isBest ? 'success' : 'text'}
      >
        {cell.text}
      </Text>
    </Row>
  );
}

interface LayoutProps {
  quotes: Quote[];
  rows: ComparisonRow[];
  onOpen: (quote: Quote) => void;
}

function ColumnsLayout({ quotes, rows, onOpen }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontSize } = useTableMetrics();
  const headerHeight = SPACE.lg + AVATAR_SIZE + SPACE.sm + fontSize * NAME_HEIGHT;
  const actionHeight = Math.max(TOUCH_TARGET, fontSize * ROW_HEIGHT) + SPACE.md;
  const getCellStyle = (row: ComparisonRow): object[] => [
    styles.cell,
    { height: fontSize * ROW_HEIGHT },
    row.isHeading ? styles.heading : {},
  ];

  return (
    <Card style={styles.table}>
      <View aria-hidden style={{ paddingTop: headerHeight + actionHeight }}>
        {rows.map((row) => (
          <View key={row.fullLabel} style={[getCellStyle(row), styles.label]}>
            <Text
              variant={row.isHeading ? 'secondaryStrong' : 'caption'}
              color={row.isHeading ? 'text' : 'textSecondary'}
            >
              {row.label}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.columns}>
        {quotes.map((quote, index) => {
          const proName = formatProName(quote);
          return (
            <View key={quote.id} style={styles.column}>
              <Touchable
                aria-label={proName}
                onPress={() => onOpen(quote)}
                style={[styles.header, { height: headerHeight }]}
              >
                <Avatar name={proName} size={AVATAR_SIZE} isVerified />
                <Text
                  variant="secondaryStrong"
                  align="center"
                  numberOfLines={2}
                  style={{ width: fontSize * NAME_WIDTH }}
                >
                  {proName}
                </Text>
              </Touchable>
              <Button
                size="small"
                variant="soft"
                label={t('quote.comparison.view')}
                accessibilityLabel={t('quote.comparison.viewQuote', { name: proName })}
                onPress={() => onOpen(quote)}
                style={[styles.action, { height: actionHeight - SPACE.md }]}
              />
              {rows.map((row) => (
                <View key={row.fullLabel} style={getCellStyle(row)}>
                  <CellValue row={row} cell={row.cells[index]} proName={proName} />
                </View>
              ))}
            </View>
          );
        })}
      </ScrollView>
    </Card>
  );
}

/** With large text no two columns fit, so each row becomes a card that lists the quotes. */
function StackedLayout({ quotes, rows, onOpen }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {rows.map((row) => (
        <Card key={row.fullLabel}>
          <Text role="heading" variant="title">
            {row.fullLabel}
          </Text>
          {quotes.map((quote, index) => (
            <ValueRow
              key={quote.id}
              label={formatProName(quote)}
              value={
                <Row>
                  <CellValue row={row} cell={row.cells[index]} proName={formatProName(quote)} />
                </Row>
              }
            />
          ))}
        </Card>
      ))}
      {quotes.map((quote) => (
        <Button
          key={quote.id}
          variant="soft"
          label={t('quote.comparison.viewQuote', { name: formatProName(quote) })}
          onPress={() => onOpen(quote)}
        />
      ))}
    </Column>
  );
}

export function ComparisonTable({ quotes }: { quotes: Quote[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  const Layout = isStacked ? StackedLayout : ColumnsLayout;
  return (
    <>
      {!isStacked && quotes.length > VISIBLE_COLUMN_COUNT && (
        <Footnote icon="chevrons-right" text={t('quote.comparison.scrollHint')} />
      )}
      <Layout
        quotes={quotes}
        rows={getComparisonRows(quotes)}
        onOpen={(quote) => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
      />
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  table: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, borderLeftWidth: 1, borderLeftColor: palette.divider },
  header: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg, paddingHorizontal: SPACE.xs },
  cell: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: SPACE.xs },
  label: { alignItems: 'flex-start', paddingLeft: SPACE.md, paddingRight: SPACE.sm },
  heading: { backgroundColor: palette.control },
  value: { padding: SPACE.xs, borderRadius: RADIUS.badge },
  best: { backgroundColor: palette.successTint },
  action: { alignSelf: 'center', marginBottom: SPACE.md, paddingVertical: 0 },
}));
