import { getMaxMaterialQuantity, type CatalogItem } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { localizeText } from '../../lib/i18n';
import { Button, Stepper } from '../ui';

interface QuantityControlProps {
  item: CatalogItem;
  quantity: number;
  onAdd: () => void;
  onChange: (quantity: number) => void;
}

/** An Add button that becomes a stepper once `item` is picked. */
export function QuantityControl({ item, quantity, onAdd, onChange }: QuantityControlProps): ReactElement {
  const { t } = useTranslation();
  const name = localizeText(item.name);
  if (quantity > 0) {
    return (
      <Stepper label={name} value={quantity} min={0} max={getMaxMaterialQuantity(item)} onChange={onChange} />
    );
  }
  return (
    <Button
      size="small"
      variant="soft"
      icon="plus"
      haptic="selection"
      label={t('material.add')}
      accessibilityLabel={t('material.addItem', { name })}
      onPress={onAdd}
    />
  );
}
