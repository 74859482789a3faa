import type { Area } from '../core/area';
import { cancelOrder, cancelOrderAsOperator } from './cancelOrder';
import { abandonOrder, expireUnpaidOrders } from './closeUnpaidOrder';
import { deliverOrder } from './deliverOrder';
import { placeOrder } from './placeOrder';
import { shipOrder } from './shipOrder';

export const orderArea: Area = {
  callables: [placeOrder, abandonOrder, cancelOrder, cancelOrderAsOperator, shipOrder, deliverOrder],
  sweeps: [expireUnpaidOrders],
};
