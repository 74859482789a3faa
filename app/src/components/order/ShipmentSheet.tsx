import { CARRIERS, shipmentSchema, shipOrderContract, type MaterialOrder } from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { showToast } from '../../lib/toast';
import { Button, ButtonHint, Chip, FormField, Row, Sheet, Text } from '../ui';

export interface OrderSheetProps {
  order: MaterialOrder;
  onClose: () => void;
}

function ShipmentForm({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(shipmentSchema),
    defaultValues: order.shipment ?? { carrier: CARRIERS[0], tracking_number: '' },
  });
  const shipOrder = useCallable(shipOrderContract, {
    onSuccess() {
      showToast({ kind: 'success', text: t('order.ship.done') });
      onClose();
    },
  });
  const submit = handleSubmit((shipment) => shipOrder.run({ ...shipment, order_id: order.id }));

  return (
    <>
      <Text variant="secondaryStrong">{t('order.ship.carrier')}</Text>
      <Controller
        control={control}
        name="carrier"
        render={({ field }) => (
          <Row wrap role="radiogroup">
            {CARRIERS.map((carrier) => (
              <Chip
                key={carrier}
                role="radio"
                label={t(`order.carrier.${carrier}`)}
                isSelected={carrier === field.value}
                onPress={() => field.onChange(carrier)}
              />
            ))}
          </Row>
        )}
      />
      <FormField
        control={control}
        name="tracking_number"
        label={t('order.ship.trackingNumber')}
        invalidMessage={t('order.ship.trackingInvalid')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!isOnline && <ButtonHint text={t('common.offline.action')} />}
      <Button
        label={t('order.ship.confirm')}
        endIcon="truck"
        isDisabled={!isOnline}
        isLoading={shipOrder.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}

export function ShipmentSheet(props: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('order.ship.title')} description={t('order.ship.description')} onClose={props.onClose}>
      <ShipmentForm {...props} />
    </Sheet>
  );
}
