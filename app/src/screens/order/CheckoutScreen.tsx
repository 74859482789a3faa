import { getMaterialsTotal, LIMITS } from '@bulbit/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressPicker } from '../../components/location/AddressPicker';
import { MaterialChangesNotice } from '../../components/material/MaterialChangesNotice';
import { OrderReceipt } from '../../components/order/OrderReceipt';
import { EmptyCart } from '../../components/order/ShopInvitation';
import {
  Amount,
  Button,
  Card,
  Footer,
  Footnote,
  FormField,
  Header,
  Screen,
  SectionTitle,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useCart } from '../../hooks/order/useCart';
import { useCheckout } from '../../hooks/order/useCheckout';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { lines, changes, unpaidOrder } = useCart();
  const checkout = useCheckout(lines);
  const { errors } = useFormState({ control: checkout.control });

  // The listener reports the order also when the reply to the call is lost.
  const orderId = checkout.placedOrderId ?? unpaidOrder?.id;
  useEffect(() => {
    if (orderId && isFocused) navigation.replace('Payment', { target: { kind: 'order', id: orderId } });
  }, [orderId, isFocused, navigation]);

  const header = <Header title={t('order.checkout.title')} />;
  if (lines.length === 0) {
    return (
      <Screen header={header}>
        <MaterialChangesNotice changes={changes} />
        <EmptyCart />
      </Screen>
    );
  }

  function getDisabledReason(): string | null {
    if (!isOnline) return t('common.offline.action');
    return checkout.addressProblem && t(`order.checkout.${checkout.addressProblem}`);
  }
  const disabledReason = getDisabledReason();

  /** Repeats what can be scrolled out of view when the button is pressed. */
  function getWarning(): string | null {
    if (Object.keys(errors).length > 0) return t('order.checkout.invalid');
    return changes.length > 0 ? t('material.changes.title') : null;
  }

  return (
    <Screen
      header={header}
      footer={
        <Footer hint={disabledReason ?? getWarning()}>
          <Button
            label={t('order.checkout.submit')}
            detail={<Amount size="small" krw={getMaterialsTotal(lines)} />}
            isDisabled={disabledReason !== null}
            isLoading={checkout.isSubmitting}
            onPress={checkout.submit}
          />
        </Footer>
      }
    >
      <MaterialChangesNotice changes={changes} />
      <SectionTitle title={t('order.checkout.address')} />
      <AddressPicker purpose="shipping" value={checkout.addressAnswer} onChange={checkout.setAddressAnswer} />
      <SectionTitle title={t('order.checkout.recipient')} />
      <Card gap="lg">
        <FormField
          control={checkout.control}
          name="recipient_name"
          label={t('order.checkout.name')}
          invalidMessage={t('order.checkout.nameRequired')}
          lengthLimit={LIMITS.nameLength}
          autoComplete="name"
        />
        <FormField
          control={checkout.control}
          name="recipient_phone"
          label={t('order.checkout.phone')}
          hint={t('order.checkout.phoneHint')}
          invalidMessage={t('order.checkout.phoneInvalid')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <SectionTitle title={t('order.items')} />
      <OrderReceipt lines={lines} />
      <Footnote icon="rotate-ccw" text={t('order.checkout.policy')} />
    </Screen>
  );
}
