import { orderMachine, type MaterialOrder, type OrderEvent } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useUser } from '../../hooks/core/useUser';
import { Button, Footer } from '../ui';
import { CancelOrderSheet, DeliverOrderSheet } from './OrderConfirmSheets';
import { ShipmentSheet } from './ShipmentSheet';

/** In the order of their buttons. */
const ACTIONS = [
  { event: 'ship', Sheet: ShipmentSheet, icon: 'truck' },
  { event: 'deliver', Sheet: DeliverOrderSheet, icon: 'check' },
  { event: 'correct_shipment', Sheet: ShipmentSheet, icon: null },
  { event: 'cancel', Sheet: CancelOrderSheet, icon: null },
] as const;

/** The footer with what the signed-in role can do with `order`. Renders nothing for a closed order. */
export function OrderActions({ order }: { order: MaterialOrder }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const isOnline = useIsOnline();
  const [openEvent, setOpenEvent] = useState<OrderEvent | null>(null);

  const actions = ACTIONS.filter(({ event }) => orderMachine.canApply(order.status, event, role));
  if (actions.length === 0) return null;

  const OpenSheet = actions.find(({ event }) => event === openEvent)?.Sheet;
  const canPay = role === 'customer' && order.status === 'pending_payment';
  const hasPrimaryButton = canPay || actions.some(({ icon }) => icon !== null);
  const secondaryVariant = hasPrimaryButton ? 'plain' : 'outline';
  const labels = {
    ship: t('order.ship.action'),
    deliver: role === 'operator' ? t('order.deliver.operator') : t('order.deliver.customer'),
    correct_shipment: t('order.ship.correct'),
    cancel: t('order.cancel.action'),
  };

  return (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      {canPay && (
        <Button
          label={t('order.detail.pay')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Payment', { target: { kind: 'order', id: order.id } })}
        />
      )}
      {actions.map(({ event, icon }) => (
        <Button
          key={event}
          label={labels[event]}
          variant={icon ? 'primary' : secondaryVariant}
          endIcon={icon}
          isDisabled={!isOnline}
          onPress={() => setOpenEvent(event)}
        />
      ))}
      {OpenSheet && <OpenSheet order={order} onClose={() => setOpenEvent(null)} />}
    </Footer>
  );
}
