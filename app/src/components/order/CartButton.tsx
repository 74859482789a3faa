import { getMaterialsQuantity, getMaterialsTotal } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCartStore } from '../../stores/order/cart';
import { Button, CountingAmount, Footer, IconButton } from '../ui';

export function CartIconButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCartStore(({ lines }) => getMaterialsQuantity(lines));
  return (
    <IconButton
      icon="shopping-cart"
      label={t('order.cart.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

export function CartButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useCartStore((state) => state.lines);
  return (
    <Button
      label={t('order.cart.open', { count: getMaterialsQuantity(lines) })}
      detail={<CountingAmount size="small" krw={getMaterialsTotal(lines)} />}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

/** Renders nothing while the cart is empty. */
export function CartFooter(): ReactElement | null {
  const isEmpty = useCartStore(({ lines }) => lines.length === 0);
  if (isEmpty) return null;
  return (
    <Footer>
      <CartButton />
    </Footer>
  );
}
