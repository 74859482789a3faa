import type { CatalogItem } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { localizeText } from '../../lib/i18n';
import { Card, Column, Footnote, Text } from '../ui';

/** The advice, specification and price terms of a material. */
export function MaterialDetails({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text>{localizeText(item.hint)}</Text>
      <Card>
        <Column gap="xs">
          <Text variant="secondary" color="textSecondary">
            {t('material.detail.spec')}
          </Text>
          <Text variant="bodyStrong">{localizeText(item.spec)}</Text>
        </Column>
        <Footnote icon="truck" text={t('material.detail.shipping')} />
      </Card>
    </>
  );
}
