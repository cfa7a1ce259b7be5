import type { AccentColor, ColorScheme } from '../domain/settings/settingsSchema';
import { blendColors, withOpacity } from './colorMath';

const NEUTRALS = {
  dark: {
    background: '#12141F',
    surface: '#1D2133',
    card: '#222742',
    border: '#303750',
    track: '#3B4363',
    text: '#F8FAFC',
    secondary: '#CBD5E1',
    muted: '#94A3B8',
    success: '#34D399',
    warning: '#FBBF24',
    danger: '#FB7185',
    backdrop: '#05060AB8',
    shadow: '#00000059',
  },
  light: {
    background: '#F5F7FA',
    surface: '#FFFFFF',
    card: '#FFFFFF',
    border: '#DDE1E8',
    track: '#D3D8E2',
    text: '#1A1C2E',
    secondary: '#344054',
    muted: '#5B6478',
    success: '#046C4E',
    warning: '#92400E',
    danger: '#B91C1C',
    backdrop: '#0F172A73',
    shadow: '#0B102024',
  },
};

const ACCENTS: Record<AccentColor, Record<ColorScheme, { fill: string; text: string }>> = {
  violet: {
    dark: { fill: '#7C3AED', text: '#B9A2FC' },
    light: { fill: '#5B21B6', text: '#5B21B6' },
  },
  ocean: {
    dark: { fill: '#0A74B8', text: '#7DD3FC' },
    light: { fill: '#0369A1', text: '#075985' },
  },
  emerald: {
    dark: { fill: '#07825F', text: '#6EE7B7' },
    light: { fill: '#047857', text: '#065F46' },
  },
  sakura: {
    dark: { fill: '#D1246F', text: '#F9A8D4' },
    light: { fill: '#BE185D', text: '#9D174D' },
  },
  amber: {
    dark: { fill: '#B85608', text: '#FDBA74' },
    light: { fill: '#B45309', text: '#92400E' },
  },
};

export function createPalette(colorScheme: ColorScheme, accentColor: AccentColor) {
  const neutrals = NEUTRALS[colorScheme];
  const accent = ACCENTS[accentColor][colorScheme];
  const { card, background } = neutrals;
  const isDark = colorScheme === 'dark';

  return {
    ...neutrals,
    /** The accent as a text or icon colour. */
    primary: accent.text,
    primaryFill: accent.fill,
    dangerFill: '#DC2626',
    /** Text and icons on `primaryFill` and `dangerFill`. */
    onFill: '#FFFFFF',
    primaryGlow: withOpacity(accent.fill, isDark ? 0.4 : 0.28),
    primaryBorder: blendColors(accent.fill, card, isDark ? 0.55 : 0.45),
    primarySoft: blendColors(accent.fill, card, isDark ? 0.24 : 0.13),
    selectedCard: blendColors(accent.fill, card, isDark ? 0.13 : 0.08),
    successSoft: blendColors(neutrals.success, card, 0.13),
    warningSoft: blendColors('#F59E0B', card, isDark ? 0.06 : 0.12),
    warningBorder: blendColors('#F59E0B', card, 0.55),
    dangerSoft: blendColors(neutrals.danger, card, 0.1),
    mutedSoft: blendColors(neutrals.muted, card, 0.1),
    topCircle: blendColors('#10B981', background, isDark ? 0.17 : 0.09),
    bottomCircle: blendColors(accent.fill, background, isDark ? 0.17 : 0.07),
  };
}

export type Palette = ReturnType<typeof createPalette>;

/** A colour with a meaning. Each has a text colour and a matching `<tone>Soft` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'muted';

export type TextColor = Tone | 'text' | 'secondary' | 'onFill';
