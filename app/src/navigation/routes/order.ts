import { CartScreen } from '../../screens/order/CartScreen';
import { CheckoutScreen } from '../../screens/order/CheckoutScreen';
import { OrderDetailScreen } from '../../screens/order/OrderDetailScreen';
import { OrdersScreen } from '../../screens/order/OrdersScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const orderRoutes: RouteDefinition[] = [
  defineRoute('Cart', CartScreen, ['customer']),
  defineRoute('Checkout', CheckoutScreen, ['customer']),
  defineRoute('Orders', OrdersScreen, ['customer']),
  defineRoute('OrderDetail', OrderDetailScreen, ['customer', 'operator'], 'orders/:orderId'),
];
