import type { Material } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKrw, formatNumber, joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { Badge, Card, ItemRow } from '../ui';
import { MaterialPicture } from './MaterialPicture';

function SaleBadge({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  if (material.is_available) return <Badge tone="success" label={t('material.catalog.onSale')} />;
  return material.active ? (
    <Badge tone="danger" label={t('material.soldOut')} />
  ) : (
    <Badge label={t('material.catalog.hidden')} />
  );
}

/** A material as the operator sees it. It opens the editor. */
export function CatalogRow({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('MaterialEditor', { materialId: material.id })}>
      <ItemRow
        leading={<MaterialPicture material={material} height={52} />}
        title={localizeText(material.name)}
        description={joinParts([
          formatKrw(material.price_krw),
          t('material.catalog.stock', { stock: formatNumber(material.stock) }),
        ])}
        trailing={<SaleBadge material={material} />}
      />
    </Card>
  );
}
