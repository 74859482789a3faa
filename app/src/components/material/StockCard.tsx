import { adjustStockContract, MATERIAL_LIMITS, materialStockSchema, type Material } from '@bulbit/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { formatNumber } from '../../lib/format';
import { parseCount } from '../../lib/material/parseCount';
import { showToast } from '../../lib/toast';
import { Button, Chip, Column, ButtonHint, HeroCard, Row, Sheet, Text, TextField, ValueRow } from '../ui';

const DIRECTIONS = ['increase', 'decrease'] as const;

function StockForm({ material, onDone }: { material: Material; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [id] = useState(() => randomUUID());
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('increase');
  const [text, setText] = useState('');
  const adjustStock = useCallable(adjustStockContract, {
    onSuccess({ stock }) {
      showToast({ kind: 'success', text: t('material.stock.adjusted', { stock: formatNumber(stock) }) });
      onDone();
    },
  });

  const isIncrease = direction === 'increase';
  const delta = (parseCount(text) ?? 0) * (isIncrease ? 1 : -1);
  const isValid = delta !== 0 && materialStockSchema.safeParse(material.stock + delta).success;
  const maxQuantity = isIncrease ? MATERIAL_LIMITS.stock - material.stock : material.stock;
  const hasError = text.trim() !== '' && !isValid && !adjustStock.isPending;

  return (
    <>
      <Row wrap role="radiogroup">
        {DIRECTIONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            icon={option === 'increase' ? 'plus' : 'minus'}
            label={t(`material.stock.${option}`)}
            isSelected={option === direction}
            onPress={() => setDirection(option)}
          />
        ))}
      </Row>
      <TextField
        label={t('material.stock.quantity')}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        error={
          hasError ? t('material.editor.stockInvalid', { min: 1, max: formatNumber(maxQuantity) }) : undefined
        }
      />
      <ValueRow label={t('material.stock.current')} value={formatNumber(material.stock)} />
      <ValueRow
        label={t('material.stock.result')}
        value={formatNumber(material.stock + (isValid ? delta : 0))}
      />
      {!isOnline && <ButtonHint text={t('common.offline.action')} />}
      <Button
        label={t('material.stock.confirm')}
        endIcon="check"
        isDisabled={!isValid || !isOnline}
        isLoading={adjustStock.isPending}
        onPress={() => adjustStock.run({ id, material_id: material.id, delta })}
      />
    </>
  );
}

/** The live stock, which is changed by an adjustment and not by saving the form. */
export function StockCard({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const closeSheet = (): void => setIsAdjusting(false);
  return (
    <>
      <HeroCard>
        <Row wrap justify="space-between">
          <Column>
            <Text variant="secondary" color="textSecondary">
              {t('material.stock.current')}
            </Text>
            <Text variant="numeralLarge">{formatNumber(material.stock)}</Text>
          </Column>
          <Button
            size="small"
            variant="brand"
            label={t('material.stock.adjust')}
            onPress={() => setIsAdjusting(true)}
          />
        </Row>
      </HeroCard>
      {isAdjusting && (
        <Sheet
          title={t('material.stock.adjust')}
          description={t('material.stock.description')}
          onClose={closeSheet}
        >
          <StockForm material={material} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
