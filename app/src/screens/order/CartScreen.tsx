import { getMaterialsTotal, getSeoulTime, setMaterialLine, type MaterialLine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialChangesNotice } from '../../components/material/MaterialChangesNotice';
import { CartLineCard } from '../../components/order/CartLineCard';
import { OrderReceipt, OrderTotals } from '../../components/order/OrderReceipt';
import { EmptyCart } from '../../components/order/ShopInvitation';
import { UnpaidOrderFooter } from '../../components/order/UnpaidOrderFooter';
import { Button, Card, CountingAmount, Footer, Header, Notice, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useCart } from '../../hooks/order/useCart';
import { setCartLine } from '../../hooks/order/useCartItem';
import { showToast } from '../../lib/toast';
import { setCartLines } from '../../stores/order/cart';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { lines, changes, materials, unpaidOrder } = useCart();
  const header = <Header title={t('order.cart.title')} />;

  if (unpaidOrder) {
    return (
      <Screen header={header} footer={<UnpaidOrderFooter order={unpaidOrder} />}>
        <Notice
          tone="warning"
          icon="clock"
          title={t('order.cart.unpaidTitle')}
          text={t('order.cart.unpaidBody', { time: getSeoulTime(unpaidOrder.payment_due_at) })}
        />
        <OrderReceipt lines={unpaidOrder.items} />
      </Screen>
    );
  }

  // Each action stores the lines as they are shown, which also accepts the changes in the notice.
  function setQuantity(line: MaterialLine, quantity: number): void {
    setCartLines(setMaterialLine(lines, { ...line, quantity }));
  }

  function removeLine(line: MaterialLine): void {
    setQuantity(line, 0);
    showToast({
      text: t('order.cart.removed'),
      action: { label: t('common.undo'), onPress: () => setCartLine(line) },
    });
  }

  function openCheckout(): void {
    setCartLines(lines);
    navigation.navigate('Checkout');
  }

  const footer = lines.length > 0 && (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      <Button
        label={t('order.cart.checkout')}
        detail={<CountingAmount size="small" krw={getMaterialsTotal(lines)} />}
        isDisabled={!isOnline}
        onPress={openCheckout}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <MaterialChangesNotice changes={changes}>
        <Button
          size="small"
          variant="card"
          label={t('order.cart.acceptChanges')}
          onPress={() => setCartLines(lines)}
        />
      </MaterialChangesNotice>
      {lines.map((line) => (
        <CartLineCard
          key={line.material_id}
          line={line}
          item={materials.find(({ id }) => id === line.material_id)}
          onChangeQuantity={(quantity) => setQuantity(line, quantity)}
          onRemove={() => removeLine(line)}
        />
      ))}
      {lines.length > 0 ? (
        <Card>
          <OrderTotals lines={lines} />
        </Card>
      ) : (
        <EmptyCart />
      )}
    </Screen>
  );
}
