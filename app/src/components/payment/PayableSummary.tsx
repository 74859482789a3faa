import { DURATIONS_MS, getMaterialsTotal, SECOND_MS, type EpochMs, type Payable } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useNow } from '../../hooks/core/useNow';
import { createStylesHook } from '../../hooks/ui/theme';
import { formatCountdown, formatKrw } from '../../lib/format';
import { MaterialLines } from '../material/MaterialLines';
import { Amount, Card, Column, Divider, HeroCard, Row, Text, ValueRow } from '../ui';

function PaymentCountdown({ dueAt }: { dueAt: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingMs = Math.min(Math.max(dueAt - useNow(SECOND_MS), 0), DURATIONS_MS.paymentWindow);
  return (
    <Column gap="sm">
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * remainingMs) / DURATIONS_MS.paymentWindow}%` }]} />
      </View>
      <Row accessible role="timer" wrap justify="space-between">
        <Text variant="secondary" color="textSecondary">
          {t('payment.timeLeft')}
        </Text>
        <Text variant="mono" color="brand">
          {formatCountdown(remainingMs)}
        </Text>
      </Row>
    </Column>
  );
}

export function AmountDueCard({ payable }: { payable: Payable }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="secondary" color="textSecondary">
        {t('payment.amountDue')}
      </Text>
      <Amount krw={payable.amountKrw} size="large" />
      <PaymentCountdown dueAt={payable.dueAt} />
    </HeroCard>
  );
}

export function PayableBreakdown({
  payable: { quote, materials, amountKrw },
}: {
  payable: Payable;
}): ReactElement {
  const { t } = useTranslation();
  const hasMaterials = materials.length > 0;
  return (
    <>
      <Card>
        {quote && (
          <ValueRow
            label={t('payment.breakdown.quote', { name: quote.proName })}
            value={formatKrw(quote.totalKrw)}
          />
        )}
        {hasMaterials && (
          <ValueRow
            label={t('payment.breakdown.materials')}
            value={formatKrw(getMaterialsTotal(materials))}
          />
        )}
        <Divider />
        <ValueRow isStrong label={t('payment.breakdown.total')} value={<Amount krw={amountKrw} />} />
      </Card>
      {hasMaterials && (
        <Card>
          <MaterialLines lines={materials} />
        </Card>
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { borderRadius: RADIUS.round, backgroundColor: palette.divider },
  fill: { height: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: palette.brand },
}));
