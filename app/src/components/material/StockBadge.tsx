import type { CatalogItem } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '../ui';

const LOW_STOCK = 5;

/** Renders only when the stock is low, or when it keeps `quantity` from rising. */
export function StockBadge({
  item,
  quantity = 0,
}: {
  item: CatalogItem;
  quantity?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (item.is_available && item.stock > Math.max(LOW_STOCK, quantity)) return null;
  return (
    <Row>
      {item.is_available ? (
        <Badge tone="warning" label={t('material.lowStock', { count: item.stock })} />
      ) : (
        <Badge label={t('material.soldOut')} />
      )}
    </Row>
  );
}
