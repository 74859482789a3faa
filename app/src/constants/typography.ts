const FONTS = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  extrabold: 'Pretendard-ExtraBold',
  numeral: 'BebasNeue-Regular',
  mono: 'DMMono-Regular',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** Large type grows less than body text, as with the systems' nonlinear font scaling. */
  maxScale: number;
}

export const TYPE_STYLES = {
  display: { fontFamily: FONTS.extrabold, fontSize: 36, lineHeight: 49, letterSpacing: -0.7, maxScale: 1.2 },
  question: {
    fontFamily: FONTS.extrabold,
    fontSize: 28,
    lineHeight: 37,
    letterSpacing: -0.6,
    maxScale: 1.35,
  },
  heading: { fontFamily: FONTS.extrabold, fontSize: 24, lineHeight: 32, letterSpacing: -0.5, maxScale: 1.5 },
  section: { fontFamily: FONTS.extrabold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3, maxScale: 1.75 },
  title: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 24, maxScale: 2 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  /** Pinned bars grow less, so that the scrolling content keeps its share of a small screen. */
  barTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24, maxScale: 1.5 },
  barNote: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, maxScale: 1.4 },
  tabLabel: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, maxScale: 1.1 },
  /** Latin letters and digits only. */
  wordmark: { fontFamily: FONTS.numeral, fontSize: 36, lineHeight: 44, maxScale: 1.1 },
  numeralLarge: { fontFamily: FONTS.numeral, fontSize: 56, lineHeight: 62, maxScale: 1 },
  numeral: { fontFamily: FONTS.numeral, fontSize: 28, lineHeight: 32, maxScale: 1.5 },
  numeralSmall: { fontFamily: FONTS.numeral, fontSize: 22, lineHeight: 26, maxScale: 1.5 },
  mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 20, maxScale: 1.5 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_STYLES;

export const TEXT_SCALES = { normal: 1, large: 1.3, largest: 2 } as const;
