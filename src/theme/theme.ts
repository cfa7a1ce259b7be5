import { createRequiredContext } from '../createRequiredContext';
import type { AccentColor, ColorScheme } from '../domain/settings/settingsSchema';
import { createPalette, type Palette } from './palettes';
import { GUTTER, MAX_CONTENT_WIDTH } from './tokens';
import { createTypography, type Typography } from './typography';

/** The narrowest content width, in points at the default text size, that fits two columns. */
const MIN_TWO_COLUMN_WIDTH = 250;

/** The narrowest content width, in the same unit, that fits an icon beside a row's text. */
const MIN_ICON_ROW_WIDTH = 170;

export interface ThemeOptions {
  colorScheme: ColorScheme;
  accentColor: AccentColor;
  fontScale: number;
  windowWidth: number;
  isReduceMotionEnabled: boolean;
}

export interface Theme extends ThemeOptions {
  colors: Palette;
  typography: Typography;
  /** The width between the gutters. */
  contentWidth: number;
  /** True when text is so large for the window that side-by-side content must be stacked. */
  isStacked: boolean;
  /** True when text is so large that even a row's icons must move above it. */
  isIconStacked: boolean;
}

export function createTheme(options: ThemeOptions): Theme {
  const contentWidth = Math.min(options.windowWidth, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  return {
    ...options,
    colors: createPalette(options.colorScheme, options.accentColor),
    typography: createTypography(options.fontScale),
    contentWidth,
    isStacked: contentWidth / options.fontScale < MIN_TWO_COLUMN_WIDTH,
    isIconStacked: contentWidth / options.fontScale < MIN_ICON_ROW_WIDTH,
  };
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('Theme');
