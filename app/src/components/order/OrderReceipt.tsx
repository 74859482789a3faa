import { getMaterialsTotal, type MaterialLine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKrw } from '../../lib/format';
import { MaterialLines } from '../material/MaterialLines';
import { Amount, Card, Divider, ValueRow } from '../ui';

export function OrderTotals({ lines }: { lines: MaterialLine[] }): ReactElement {
  const { t } = useTranslation();
  const totalKrw = getMaterialsTotal(lines);
  return (
    <>
      <ValueRow label={t('order.subtotal')} value={formatKrw(totalKrw)} />
      <ValueRow label={t('order.shipping')} value={t('order.free')} />
      <ValueRow isStrong label={t('order.total')} value={<Amount krw={totalKrw} />} />
    </>
  );
}

export function OrderReceipt({ lines }: { lines: MaterialLine[] }): ReactElement {
  return (
    <Card>
      <MaterialLines lines={lines} />
      <Divider />
      <OrderTotals lines={lines} />
    </Card>
  );
}
