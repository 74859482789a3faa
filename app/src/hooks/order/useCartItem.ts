import { createMaterialLine, getLineQuantity, type CatalogItem } from '@bulbit/domain';

import { setCartLine, useCartStore } from '../../stores/order/cart';

/** Returns the quantity of `item` in the cart and its setter. Other lines cause no render. */
export function useCartItem(item: CatalogItem): [number, (quantity: number) => void] {
  const quantity = useCartStore(({ lines }) => getLineQuantity(lines, item.id));
  return [quantity, (nextQuantity) => setCartLine(createMaterialLine(item, nextQuantity))];
}
