export type ProSettingName = 'area' | 'categories' | 'introduction';

export type ProParams = {
  ProOnboarding: undefined;
  VerificationStatus: undefined;
  ProSettings: undefined;
  ProSettingEditor: { setting: ProSettingName };
  ProRequest: { requestId: string };
  QuoteEditor: { requestId: string };
  ProQuote: { quoteId: string };
  VerificationDetail: { proId: string };
};
