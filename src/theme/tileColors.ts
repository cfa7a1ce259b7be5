import type { CatalogService } from '../domain/catalog/catalogSchema';
import type { Category } from '../domain/subscriptions/subscriptionSchema';
import { getContrastRatio } from './colorMath';

const MIN_GLYPH_CONTRAST = 2;

export const CATEGORY_COLORS: Record<Category, string> = {
  video: '#E11D48',
  music: '#15803D',
  games: '#7C3AED',
  cloud: '#0277BD',
  ai: '#0F766E',
  anime: '#DB2777',
  sports: '#C2410C',
  books: '#A16207',
  audio: '#B45309',
  news: '#475569',
  learning: '#2563EB',
  fitness: '#4D7C0F',
  productivity: '#4F46E5',
  creative: '#C026D3',
  security: '#0E7490',
  social: '#1D4ED8',
  shopping: '#BE123C',
  lifestyle: '#047857',
  other: '#64748B',
};

export function getTileColor(service: CatalogService | null, category: Category): string {
  return service?.brandColor ?? CATEGORY_COLORS[category];
}

/** White, as most brands draw their mark, unless `tileColor` is too light for it. */
export function getGlyphColor(tileColor: string): string {
  return getContrastRatio('#FFFFFF', tileColor) >= MIN_GLYPH_CONTRAST ? '#FFFFFF' : '#111111';
}
