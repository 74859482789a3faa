import type { Quote } from '@bulbit/domain';

import { formatDate, formatNumber } from '../format';
import { i18n } from '../i18n';
import { flagLowest, getCostRows, type CostRow } from './comparison';

export interface ComparisonCell {
  text: string;
  isBest: boolean;
}

export interface ComparisonRow {
  label: string;
  /** Names the task as well, for the screen reader. */
  fullLabel: string;
  /** Starts a group of rows. */
  isHeading: boolean;
  /** Says what the best cell of this row is. */
  bestLabel: string;
  /** One for each quote. */
  cells: ComparisonCell[];
}

export function formatProName({ pro }: Quote): string {
  return pro.business_name || i18n.t('common.formerUser');
}

export function formatRating({ pro }: Quote): string {
  return `${pro.rating_avg.toFixed(1)} (${formatNumber(pro.rating_count)})`;
}

function createCells(texts: string[], ranks: (number | string)[]): ComparisonCell[] {
  const flags = flagLowest(ranks);
  return texts.map((text, index) => ({ text, isBest: flags[index] === true }));
}

function formatCostRow({ task, field, amountsKrw }: CostRow): ComparisonRow {
  const group = task ? i18n.t(`common.categoryShort.${task.category}`) : i18n.t('quote.total');
  const label = field ? i18n.t(`quote.cost.${field}`) : group;
  return {
    label,
    fullLabel: field ? `${group} ${label}` : group,
    isHeading: field === null,
    bestLabel: i18n.t('quote.lowest'),
    cells: createCells(amountsKrw.map(formatNumber), amountsKrw),
  };
}

export function getComparisonRows(quotes: Quote[]): ComparisonRow[] {
  const createFactRow = (label: string, bestLabel: string, cells: ComparisonCell[]): ComparisonRow => ({
    label,
    fullLabel: label,
    isHeading: false,
    bestLabel,
    cells,
  });
  const ratingCells = createCells(
    quotes.map((quote) => (quote.pro.rating_count > 0 ? formatRating(quote) : i18n.t('quote.newProShort'))),
    quotes.map((quote) => -quote.pro.rating_avg),
  );
  const visitDates = quotes.map((quote) => quote.earliest_visit);
  const visitCells = createCells(
    visitDates.map((date) => formatDate(date, 'short')),
    visitDates,
  );
  return [
    createFactRow(i18n.t('quote.comparison.rating'), i18n.t('quote.sort.rating'), ratingCells),
    createFactRow(i18n.t('quote.comparison.visit'), i18n.t('quote.earliest'), visitCells),
    ...getCostRows(quotes).map(formatCostRow),
  ];
}
