export type ProParams = {
  ProOnboarding: undefined;
  VerificationStatus: undefined;
  ProSettings: undefined;
  ProRequest: { requestId: string };
  ProQuote: { quoteId: string };
};
