import { getQuoteSubtotals, QUOTE_COST_FIELDS, type Quote, type QuoteAmounts } from '@bulbit/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTableMetrics } from '../../hooks/quote/useTableMetrics';
import { formatKrw, formatNumber } from '../../lib/format';
import { getTaskAmounts } from '../../lib/quote/comparison';
import { formatTask } from '../../lib/request/summary';
import { Card, Column, Divider, Row, Text, ValueRow } from '../ui';

/** Widths as multiples of the font size. */
const DIGIT_WIDTH = 0.6;
const MIN_CELL_WIDTH = 4;
const MIN_LABEL_WIDTH = 3.5;

interface TableRow {
  label: string;
  amounts: QuoteAmounts;
  isSubtotal: boolean;
}

function CostGrid({ rows, cellWidth }: { rows: TableRow[]; cellWidth: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="table" gap="md">
      <Row role="row" gap="xs">
        <Text role="columnheader" grow variant="caption" color="textSecondary">
          {t('quote.task')}
        </Text>
        {QUOTE_COST_FIELDS.map((field) => (
          <Text
            key={field}
            role="columnheader"
            variant="caption"
            color="textSecondary"
            align="right"
            style={{ width: cellWidth }}
          >
            {t(`quote.cost.${field}`)}
          </Text>
        ))}
      </Row>
      {rows.map(({ label, amounts, isSubtotal }) => (
        <Fragment key={label}>
          {isSubtotal && <Divider />}
          <Row role="row" gap="xs">
            <Text
              role="rowheader"
              grow
              variant={isSubtotal ? 'secondary' : 'secondaryStrong'}
              color={isSubtotal ? 'textSecondary' : 'text'}
            >
              {label}
            </Text>
            {QUOTE_COST_FIELDS.map((field) => (
              <Text
                key={field}
                role="cell"
                aria-label={`${label}, ${t(`quote.cost.${field}`)}, ${formatKrw(amounts[field])}`}
                variant={isSubtotal ? 'secondaryStrong' : 'secondary'}
                align="right"
                style={{ width: cellWidth }}
              >
                {formatNumber(amounts[field])}
              </Text>
            ))}
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

function CostStack({ rows }: { rows: TableRow[] }): ReactElement[] {
  const { t } = useTranslation();
  return rows.map(({ label, amounts }, index) => (
    <Column key={label} gap="sm">
      {index > 0 && <Divider />}
      <Text variant="bodyStrong">{label}</Text>
      {QUOTE_COST_FIELDS.map((field) => (
        <ValueRow key={field} label={t(`quote.cost.${field}`)} value={formatKrw(amounts[field])} />
      ))}
    </Column>
  ));
}

/** A card with a line per task, the three cost columns and their subtotals. Columns that do not fit stack. */
export function QuoteTable({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const { fontSize, cardWidth } = useTableMetrics();
  const subtotals = getQuoteSubtotals(quote.lines);
  const rows: TableRow[] = [
    ...quote.request.tasks.map((task) => ({
      label: formatTask(task),
      amounts: getTaskAmounts(quote, task),
      isSubtotal: false,
    })),
    { label: t('quote.subtotal'), amounts: subtotals, isSubtotal: true },
  ];

  const maxLength = Math.max(...QUOTE_COST_FIELDS.map((field) => formatNumber(subtotals[field]).length));
  const cellWidth = fontSize * Math.max(MIN_CELL_WIDTH, (maxLength + 1) * DIGIT_WIDTH);
  const isFitting = QUOTE_COST_FIELDS.length * cellWidth + fontSize * MIN_LABEL_WIDTH <= cardWidth;
  return (
    <Card>{isFitting ? <CostGrid rows={rows} cellWidth={cellWidth} /> : <CostStack rows={rows} />}</Card>
  );
}
