export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { input: 12, button: 14, card: 20, sheet: 28, pill: 999 } as const;

/** The horizontal margin of every screen. */
export const GUTTER = spacing.xl;

/** On a wider window the content is centred at this width. */
export const MAX_CONTENT_WIDTH = 600;

export const MIN_TARGET_SIZE = 44;

export const ANIMATION_DURATION_MS = 200;

/** The corner radius of a logo tile, as a fraction of its size. */
export const TILE_RADIUS_RATIO = 0.28;
