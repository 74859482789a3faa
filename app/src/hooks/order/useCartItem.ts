import { createMaterialLine, getLineQuantity, type CatalogItem, type MaterialLine } from '@bulbit/domain';

import { applyLine } from '../../lib/material/applyLine';
import { setCartLines, useCartStore } from '../../stores/order/cart';

export function setCartLine(line: MaterialLine): void {
  const lines = applyLine(useCartStore.getState().lines, line);
  if (lines) setCartLines(lines);
}

/** Returns the quantity of `item` in the cart and its setter. Other lines cause no render. */
export function useCartItem(item: CatalogItem): [number, (quantity: number) => void] {
  const quantity = useCartStore(({ lines }) => getLineQuantity(lines, item.id));
  return [quantity, (nextQuantity) => setCartLine(createMaterialLine(item, nextQuantity))];
}
