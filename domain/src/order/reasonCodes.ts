export type OrderReasonCode = 'order_already_shipped' | 'too_many_unpaid_orders';
