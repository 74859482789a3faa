import { getMaxMaterialQuantity, paths, type CatalogItem } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialDetails } from '../../components/material/MaterialDetails';
import { MaterialPicture } from '../../components/material/MaterialPicture';
import { StockBadge } from '../../components/material/StockBadge';
import { CartButton, CartIconButton } from '../../components/order/CartButton';
import {
  Amount,
  Button,
  Card,
  Column,
  Footer,
  Header,
  HeroCard,
  ResourceView,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  Stepper,
  Text,
} from '../../components/ui';
import { SPACE } from '../../constants/layout';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useCartItem } from '../../hooks/order/useCartItem';
import { localizeText } from '../../lib/i18n';
import { cacheHandedItem } from '../../stores/material/catalogCache';

const PICTURE_HEIGHT = 200;

function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={PICTURE_HEIGHT + 2 * SPACE.sm} radius="card" />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="30%" height={28} />
      <SkeletonBlock width="85%" height={18} />
      <SkeletonBlock height={120} radius="card" />
    </Skeleton>
  );
}

function PurchaseFooter({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const [quantity, setQuantity] = useCartItem(item);
  if (quantity === 0 || !item.is_available) {
    return (
      <Footer hint={item.is_available ? null : t('material.detail.unavailable')}>
        <Button
          label={t('material.detail.addToCart')}
          endIcon="shopping-cart"
          haptic="selection"
          isDisabled={!item.is_available}
          onPress={() => setQuantity(1)}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <Row>
        <Text grow variant="barNote">
          {t('material.detail.inCart')}
        </Text>
        <Stepper
          label={localizeText(item.name)}
          value={quantity}
          min={0}
          max={getMaxMaterialQuantity(item)}
          onChange={setQuantity}
        />
      </Row>
      <CartButton />
    </Footer>
  );
}

export function MaterialDetailScreen({ route, navigation }: ScreenProps<'MaterialDetail'>): ReactElement {
  const { t } = useTranslation();
  const resource = useLiveDocument(paths.material(route.params.materialId));
  const loadedItem = getData(resource);

  function requestInstallation(item: CatalogItem): void {
    cacheHandedItem(item);
    navigation.navigate('RequestWizard', { category: item.category, materialId: item.id });
  }

  return (
    <Screen
      header={<Header title={t('material.detail.title')} action={<CartIconButton />} />}
      footer={loadedItem && <PurchaseFooter item={loadedItem} />}
    >
      <ResourceView resource={resource} skeleton={<DetailSkeleton />}>
        {(item) => (
          <>
            <Card style={{ padding: SPACE.sm }}>
              <MaterialPicture material={item} width="100%" height={PICTURE_HEIGHT} isFullSize />
            </Card>
            <Column gap="xs">
              <Text role="heading" variant="heading">
                {localizeText(item.name)}
              </Text>
              <Row wrap justify="space-between">
                <Amount krw={item.price_krw} />
                <StockBadge item={item} />
              </Row>
            </Column>
            <MaterialDetails item={item} />
            {item.is_available && (
              <HeroCard>
                <Text role="heading" variant="section">
                  {t('material.detail.install')}
                </Text>
                <Text variant="secondary" color="textSecondary">
                  {t('material.detail.safety')}
                </Text>
                <Row style={{ paddingTop: SPACE.xs }}>
                  <Button
                    size="small"
                    variant="brand"
                    icon="tool"
                    label={t('material.detail.requestQuotes')}
                    onPress={() => requestInstallation(item)}
                  />
                </Row>
              </HeroCard>
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
