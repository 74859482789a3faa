import {
  getMaterialsTotal,
  getMaxMaterialQuantity,
  LIMITS,
  type CatalogItem,
  type MaterialLine,
} from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsStacked } from '../../hooks/ui/typography';
import { formatKrw } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { MaterialPicture } from '../material/MaterialPicture';
import { StockBadge } from '../material/StockBadge';
import { Amount, Card, Column, IconButton, Row, Stepper, Text } from '../ui';

interface CartLineCardProps {
  line: MaterialLine;
  /** Undefined until the catalog has answered. */
  item: CatalogItem | undefined;
  onChangeQuantity: (quantity: number) => void;
  onRemove: () => void;
}

export function CartLineCard({ line, item, onChangeQuantity, onRemove }: CartLineCardProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const name = localizeText(line.name);
  const maxQuantity = item ? getMaxMaterialQuantity(item) : LIMITS.quantity;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {!isStacked && <MaterialPicture material={line} height={64} />}
        <Column grow gap="xxs">
          <Text variant="title">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatKrw(line.price_krw)}
          </Text>
          {item && <StockBadge item={item} quantity={line.quantity} />}
        </Column>
        <IconButton
          icon="trash-2"
          variant="plain"
          label={t('material.removeItem', { name })}
          onPress={onRemove}
        />
      </Row>
      <Row wrap justify="space-between">
        <Stepper label={name} value={line.quantity} min={1} max={maxQuantity} onChange={onChangeQuantity} />
        <Amount krw={getMaterialsTotal([line])} />
      </Row>
    </Card>
  );
}
