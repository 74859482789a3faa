import { abandonOrderContract, type MaterialOrder } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { Amount, Button, Footer } from '../ui';

/** Resumes the payment of the cart's order, or cancels the order so that the cart can be changed. */
export function UnpaidOrderFooter({ order }: { order: MaterialOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const abandonOrder = useCallable(abandonOrderContract);
  return (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      <Button
        label={t('order.detail.pay')}
        detail={<Amount size="small" krw={order.total_krw} />}
        isDisabled={!isOnline || abandonOrder.isPending}
        onPress={() => navigation.navigate('Payment', { target: { kind: 'order', id: order.id } })}
      />
      <Button
        variant="plain"
        label={t('order.cart.edit')}
        isDisabled={!isOnline}
        isLoading={abandonOrder.isPending}
        onPress={() => abandonOrder.run({ order_id: order.id })}
      />
    </Footer>
  );
}
