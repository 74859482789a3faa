import { OrdersScreen } from '../../screens/order/OrdersScreen';
import { OrderDetailScreen } from '../../screens/order/OrderDetailScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const orderRoutes: RouteDefinition[] = [
  defineRoute('Orders', OrdersScreen, ['customer']),
  defineRoute('OrderDetail', OrderDetailScreen, ['customer', 'operator'], 'orders/:orderId'),
];
