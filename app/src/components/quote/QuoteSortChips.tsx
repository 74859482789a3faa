import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QUOTE_SORT_ORDERS, type QuoteSortOrder } from '../../lib/quote/comparison';
import { Chip, Row } from '../ui';

interface QuoteSortChipsProps {
  order: QuoteSortOrder;
  onChange: (order: QuoteSortOrder) => void;
}

export function QuoteSortChips({ order, onChange }: QuoteSortChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('quote.sort.label')}>
      {QUOTE_SORT_ORDERS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`quote.sort.${option}`)}
          isSelected={option === order}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
