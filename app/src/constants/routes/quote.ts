export type QuoteParams = {
  QuoteDetail: { quoteId: string };
};
