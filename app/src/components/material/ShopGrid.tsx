import { getMaxMaterialQuantity, type CatalogItem } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../../constants/layout';
import { mapResource, type PagedResource } from '../../hooks/core/resource';
import { useCartItem } from '../../hooks/order/useCartItem';
import { useIsStacked } from '../../hooks/ui/typography';
import { localizeText } from '../../lib/i18n';
import {
  Amount,
  Card,
  Column,
  DarkSurface,
  IconButton,
  PagedList,
  Row,
  Skeleton,
  SkeletonBlock,
  Stepper,
  Text,
} from '../ui';
import { MaterialPicture } from './MaterialPicture';
import { StockBadge } from './StockBadge';

const PICTURE_HEIGHT = 136;

function CartControl({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const [quantity, setQuantity] = useCartItem(item);
  const name = localizeText(item.name);
  return quantity > 0 ? (
    <Stepper
      label={name}
      value={quantity}
      min={0}
      max={getMaxMaterialQuantity(item)}
      onChange={setQuantity}
    />
  ) : (
    <IconButton
      icon="plus"
      shape="round"
      haptic="selection"
      label={t('material.addItem', { name })}
      onPress={() => setQuantity(1)}
    />
  );
}

const ShopCard = memo(function ShopCard({ item }: { item: CatalogItem }): ReactElement {
  // Renders the memoized card again when the language changes.
  useTranslation();
  const navigation = useNavigation();
  return (
    <Column grow>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('MaterialDetail', { materialId: item.id })}
      >
        <MaterialPicture material={item} width="100%" height={PICTURE_HEIGHT} />
        <Column gap="xs" style={styles.description}>
          <Text variant="bodyStrong">{localizeText(item.name)}</Text>
          <Text variant="caption" color="textSecondary">
            {localizeText(item.spec)}
          </Text>
          <Column gap="xs" style={styles.price}>
            <StockBadge item={item} />
            <Amount size="small" krw={item.price_krw} />
          </Column>
        </Column>
      </Card>
      <View style={styles.control}>
        <DarkSurface>
          <CartControl item={item} />
        </DarkSurface>
      </View>
    </Column>
  );
});

function GridSkeleton({ columnCount }: { columnCount: number }): ReactElement {
  return (
    <Skeleton>
      {range(2).map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} grow>
              <Card style={styles.card}>
                <SkeletonBlock height={PICTURE_HEIGHT} radius="tile" />
                <SkeletonBlock width="80%" height={18} />
                <SkeletonBlock width="45%" height={22} />
              </Card>
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

interface ShopGridProps {
  resource: PagedResource<CatalogItem>;
  header: ReactNode;
  empty: ReactNode;
}

export function ShopGrid({ resource, header, empty }: ShopGridProps): ReactElement {
  const columnCount = useIsStacked() ? 1 : 2;
  const rows = mapResource(resource, (items: CatalogItem[]) =>
    chunk(items, columnCount).map((cells) => ({ id: cells.map((item) => item.id).join(), cells })),
  );
  return (
    <PagedList
      resource={{ ...rows, hasMore: resource.hasMore, loadMore: resource.loadMore }}
      header={header}
      empty={empty}
      skeleton={<GridSkeleton columnCount={columnCount} />}
      renderItem={({ cells }) => (
        <Row gap="md" align="stretch">
          {range(columnCount).map((index) => {
            const item = cells[index];
            return item ? <ShopCard key={index} item={item} /> : <Column key={index} grow />;
          })}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACE.sm },
  description: { flexGrow: 1, padding: SPACE.xs },
  price: { marginTop: 'auto' },
  // The control is the card's sibling, because a screen reader cannot reach a button inside a button.
  // It is dark in both themes, because the picture's ground is light in both.
  control: { position: 'absolute', right: SPACE.sm, top: PICTURE_HEIGHT + SPACE.xl - TOUCH_TARGET },
});
