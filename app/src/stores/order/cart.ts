import {
  materialLineSchema,
  subtractMaterialLines,
  type MaterialLine,
  type MaterialOrder,
} from '@bulbit/domain';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createUserStore } from '../persistence';

export const useCartStore = createUserStore({
  name: 'cart',
  version: 1,
  schema: z.object({
    lines: z.array(materialLineSchema),
    /** The id that the cart's order has or will have, so that a repeated checkout creates one order. */
    orderId: z.string().nullable(),
  }),
  initialState: { lines: [], orderId: null },
});

export function setCartLines(lines: MaterialLine[]): void {
  useCartStore.setState(({ orderId }) => ({ lines, orderId: orderId ?? randomUUID() }));
}

/** Detaches an order that no longer awaits payment. Its items leave the cart only if it was paid. */
export function detachCartOrder(order: Pick<MaterialOrder, 'id' | 'items' | 'paid_at'>): void {
  const { lines, orderId } = useCartStore.getState();
  if (order.id !== orderId) return;
  const remainingLines = order.paid_at === null ? lines : subtractMaterialLines(lines, order.items);
  useCartStore.setState({ lines: remainingLines, orderId: remainingLines.length > 0 ? randomUUID() : null });
}
