import {
  addressSchema,
  formatPhoneNumber,
  getMaterialPick,
  placeOrderContract,
  recipientSchema,
  type Address,
  type MaterialLine,
} from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { useCartStore } from '../../stores/order/cart';
import { useCheckoutDraftStore } from '../../stores/order/checkoutDraft';
import { useCallable } from '../core/useCallable';
import { useUser } from '../core/useUser';
import type { AddressAnswer } from '../../lib/location/addressAnswer';
import { useSaveAddress } from '../location/useSaveAddress';

type Recipient = z.input<typeof recipientSchema>;

export interface Checkout {
  control: Control<Recipient>;
  addressAnswer: AddressAnswer | null;
  setAddressAnswer: (answer: AddressAnswer | null) => void;
  /** What keeps the address from being used, or null when it is complete. */
  addressProblem: 'addressRequired' | 'streetRequired' | 'addressTooLong' | null;
  submit: () => void;
  isSubmitting: boolean;
  placedOrderId: string | null;
}

function getAddress(answer: AddressAnswer | null): Address | null {
  return answer?.kind === 'resolved' ? answer.address : null;
}

function findAddressProblem(address: Address | null): Checkout['addressProblem'] {
  if (!address) return 'addressRequired';
  if (address.street.trim() === '') return 'streetRequired';
  return addressSchema.safeParse(address).success ? null : 'addressTooLong';
}

export function useCheckout(lines: MaterialLine[]): Checkout {
  const user = useUser();
  const saveAddress = useSaveAddress();
  const orderId = useCartStore((state) => state.orderId);
  const [draft] = useState(useCheckoutDraftStore.getState);
  const [addressAnswer, setAddressAnswer] = useState<AddressAnswer | null>(
    draft.address && { kind: 'resolved', address: draft.address },
  );
  const [placedOrderId, setPlacedOrderId] = useState<string | null>(null);
  const address = getAddress(addressAnswer);

  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(recipientSchema),
    defaultValues: {
      recipient_name: draft.name ?? user.display_name,
      recipient_phone: draft.phone ?? formatPhoneNumber(user.phone ?? ''),
    },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          useCheckoutDraftStore.setState({ name: values.recipient_name, phone: values.recipient_phone }),
      }),
    [subscribe],
  );
  useEffect(() => void useCheckoutDraftStore.setState({ address }), [address]);

  const placeOrder = useCallable(placeOrderContract, {
    onSuccess(order, input) {
      saveAddress(input.address);
      setPlacedOrderId(order.id);
    },
  });
  const submit = handleSubmit((recipient) => {
    if (address && orderId)
      placeOrder.run({ ...recipient, id: orderId, address, items: lines.map(getMaterialPick) });
  });

  return {
    control,
    addressAnswer,
    setAddressAnswer,
    addressProblem: findAddressProblem(address),
    submit: () => void submit(),
    isSubmitting: placeOrder.isPending,
    placedOrderId,
  };
}
