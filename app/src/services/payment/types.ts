/** Shows the gateway's hosted checkout page. */
export interface CheckoutBrowser {
  /** Resolves when the page has closed. It carries no result: only the server knows whether money moved. */
  open(checkoutUrl: string): Promise<void>;
}
