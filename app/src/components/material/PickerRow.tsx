import { createMaterialLine, getLineQuantity, type CatalogItem } from '@bulbit/domain';
import { range } from 'es-toolkit/math/range';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { SPACE } from '../../constants/layout';
import { addPickedItem, setPickedLine, type PickerStore } from '../../hooks/material/usePickerStore';
import { useIsStacked } from '../../hooks/ui/typography';
import { localizeText } from '../../lib/i18n';
import {
  AdaptiveCell,
  AdaptiveRow,
  Amount,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '../ui';
import { MaterialPicture } from './MaterialPicture';
import { QuantityControl } from './QuantityControl';
import { StockBadge } from './StockBadge';

/** A narrow screen gets the small picture, so that the price and the stepper still share a line. */
const PICTURE_SIZES = { small: 64, regular: 92 };
const NARROW_SCREEN_WIDTH = 360;

interface PickerItemProps {
  store: PickerStore;
  item: CatalogItem;
}

/** The price and the stepper. It is the only part of a row that a press renders again. */
export function PickerQuantity({ store, item }: PickerItemProps): ReactElement {
  const quantity = useStore(store, ({ lines }) => getLineQuantity(lines, item.id));
  return (
    <Row wrap gap="xs" justify="space-between">
      <Column gap="xxs">
        <Amount size="small" krw={item.price_krw} />
        <StockBadge item={item} quantity={quantity} />
      </Column>
      <QuantityControl
        item={item}
        quantity={quantity}
        onAdd={() => addPickedItem(store, item)}
        onChange={(nextQuantity) => setPickedLine(store, createMaterialLine(item, nextQuantity))}
      />
    </Row>
  );
}

export const PickerRow = memo(function PickerRow({
  store,
  item,
  onOpen,
}: PickerItemProps & { onOpen: (item: CatalogItem) => void }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH && !isStacked;
  const pictureSize = isNarrow ? PICTURE_SIZES.small : PICTURE_SIZES.regular;
  const name = localizeText(item.name);
  return (
    <AdaptiveRow gap="md" align="flex-start" style={styles.row}>
      <Touchable aria-label={t('material.openDetail', { name })} onPress={() => onOpen(item)}>
        <MaterialPicture material={item} height={pictureSize} width={isStacked ? '100%' : pictureSize} />
      </Touchable>
      <AdaptiveCell gap="xs">
        <Touchable style={styles.description} onPress={() => onOpen(item)}>
          <Text variant="title">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {localizeText(item.spec)}
          </Text>
          <Text variant="secondary">{localizeText(item.hint)}</Text>
        </Touchable>
        <PickerQuantity store={store} item={item} />
      </AdaptiveCell>
    </AdaptiveRow>
  );
});

export function PickerRowsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Skeleton>
      {range(rowCount).map((index) => (
        <Row key={index} gap="md" align="flex-start" style={styles.row}>
          <SkeletonBlock width={PICTURE_SIZES.regular} height={PICTURE_SIZES.regular} radius="tile" />
          <Column grow gap="sm">
            <SkeletonBlock width="70%" height={20} />
            <SkeletonBlock width="90%" height={14} />
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="35%" height={24} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  description: { gap: SPACE.xxs },
});
