export interface PaymentGateway {
  createPayment(amountKrw: number, reference: string): Promise<{ checkoutUrl: string }>;
}
