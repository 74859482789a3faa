import { paths, type MaterialLine, type MaterialOrder } from '@bulbit/domain';
import { useEffect } from 'react';

import { detachCartOrder, useCartStore } from '../../stores/order/cart';
import { getData } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';
import { useCurrentLines, type CurrentLines } from '../material/useCurrentLines';

const NO_LINES: MaterialLine[] = [];

/**
 * Follows the cart's order, and detaches it once it is paid or cancelled. Returns null while no order
 * is placed, and undefined while that is unknown.
 */
export function useCartOrder(): MaterialOrder | null | undefined {
  const orderId = useCartStore((state) => state.orderId);
  const order = getData(useLiveDocument(orderId ? paths.order(orderId) : null));
  useEffect(() => {
    if (order && order.status !== 'pending_payment') detachCartOrder(order);
  }, [order]);
  return order;
}

export interface Cart extends CurrentLines {
  unpaidOrder: MaterialOrder | null;
}

export function useCart(): Cart {
  const lines = useCartStore((state) => state.lines);
  const order = useCartOrder();
  // The cart's own order holds stock, which would make its items look sold out.
  const isComparable = order === null;
  const current = useCurrentLines(isComparable ? lines : NO_LINES);
  const unpaidOrder = order?.status === 'pending_payment' ? order : null;
  return isComparable ? { ...current, unpaidOrder } : { ...current, lines, unpaidOrder };
}
