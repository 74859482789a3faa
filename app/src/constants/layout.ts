export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { badge: 8, tile: 14, card: 18, hero: 26, sheet: 28, round: 999 } as const;

export const GUTTER = SPACE.xl;
export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 560;
export const TAB_BAR_HEIGHT = 64;

/** Centers a block and limits its width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
