export type QuoteParams = {
  QuoteDetail: { quoteId: string };
  QuoteComparison: { requestId: string };
};
