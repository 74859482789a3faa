import { getMaterialsTotal, type MaterialLine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsStacked } from '../../hooks/ui/typography';
import { formatKrw } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { Amount, Column, IconButton, Row, Text } from '../ui';
import { MaterialPicture } from './MaterialPicture';

interface MaterialLinesProps {
  lines: MaterialLine[];
  onRemove?: (line: MaterialLine) => void;
}

/** Rows with picture, name, quantity and amount, without a card around them. */
export function MaterialLines({ lines, onRemove }: MaterialLinesProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <Column gap="lg">
      {lines.map((line) => (
        <Row key={line.material_id} gap="md">
          {!isStacked && <MaterialPicture material={line} height={52} />}
          <Column grow gap="xxs">
            <Text variant="bodyStrong">{localizeText(line.name)}</Text>
            <Row wrap gap="xs" justify="space-between">
              <Text variant="secondary" color="textSecondary">
                {t('material.unitPrice', { price: formatKrw(line.price_krw), quantity: line.quantity })}
              </Text>
              <Amount size="small" krw={getMaterialsTotal([line])} />
            </Row>
          </Column>
          {onRemove && (
            <IconButton
              icon="x"
              variant="plain"
              label={t('material.removeItem', { name: localizeText(line.name) })}
              onPress={() => onRemove(line)}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}
