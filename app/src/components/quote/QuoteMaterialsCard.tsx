import { getMaterialsQuantity, getMaterialsTotal, type MaterialLine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialLines } from '../material/MaterialLines';
import { Amount, Button, Card, Divider, ItemRow } from '../ui';

interface QuoteMaterialsCardProps {
  lines: MaterialLine[];
  droppedCount?: number;
  onDrop?: (line: MaterialLine) => void;
  onRestore?: () => void;
}

/** The materials that the customer picked, which are paid for together with the quote. */
export function QuoteMaterialsCard({
  lines,
  droppedCount = 0,
  onDrop,
  onRestore,
}: QuoteMaterialsCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (lines.length === 0 && droppedCount === 0) return null;
  return (
    <Card>
      <ItemRow
        title={t('quote.materials.title', { count: getMaterialsQuantity(lines) })}
        description={t(droppedCount > 0 ? 'quote.materials.droppedHint' : 'quote.materials.hint')}
        trailing={<Amount krw={getMaterialsTotal(lines)} size="small" />}
      />
      {lines.length > 0 && (
        <>
          <Divider />
          <MaterialLines lines={lines} onRemove={onDrop} />
        </>
      )}
      {droppedCount > 0 && onRestore && (
        <Button
          size="small"
          variant="soft"
          icon="rotate-ccw"
          label={t('quote.materials.restore')}
          onPress={onRestore}
        />
      )}
    </Card>
  );
}
