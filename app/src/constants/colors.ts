export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  outline: '#84827A',
  /** A fill, or text on a dark surface only. */
  brand: '#FFC933',
  onBrand: '#1A1A18',
  successFill: '#15C16E',
  dangerFill: '#B91C1C',
  onDanger: '#FFFFFF',
  scrim: '#000000',
  shadow: '#0000001F',
  /** The third color of a chart, beside `brand` and `text`. */
  chartNeutral: '#A3A199',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#F4F4F2',
  card: '#FFFFFF',
  control: '#E8E8E8',
  divider: '#E4E4E0',
  text: '#1A1A18',
  textSecondary: '#57554E',
  onText: '#F8F7F4',
  /** A lighter area inside a surface of the `text` color. */
  textInset: '#353532',
  hero: '#1A1A18',
  /** The ground of illustrations, which have near-black strokes in both schemes. */
  tile: '#F4F4F2',
  success: '#0B6B3E',
  successTint: '#DFF5E9',
  warning: '#92400E',
  warningTint: '#FDF0D5',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;

const DARK_COLORS: Palette = {
  ...SHARED_COLORS,
  page: '#0A0A0A',
  card: '#141414',
  control: '#222222',
  divider: '#2A2A2A',
  text: '#F8F7F4',
  textSecondary: '#ADABA5',
  onText: '#1A1A18',
  textInset: '#DEDDD9',
  hero: '#1F1F1D',
  tile: '#E8E8E8',
  success: '#46DC93',
  successTint: '#12291D',
  warning: '#FBBF24',
  warningTint: '#2E2410',
  danger: '#F87171',
  dangerTint: '#301515',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The text and fill colors of a status. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'control' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
