export type OrderParams = {
  Orders: undefined;
  OrderDetail: { orderId: string };
};
