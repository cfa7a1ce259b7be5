import { getContrastRatio } from './colorMath';
import { CATEGORY_COLORS, getGlyphColor } from './tileColors';

test.each([
  ['#E50914', '#FFFFFF'],
  ['#FFE600', '#111111'],
])('the glyph on a %s tile is %s', (tileColor, expected) => {
  expect(getGlyphColor(tileColor)).toBe(expected);
});

test.each(Object.entries(CATEGORY_COLORS))(
  'initials on a %s tile have 4.5:1 contrast',
  (_, color) => {
    expect(getContrastRatio(getGlyphColor(color), color)).toBeGreaterThanOrEqual(4.5);
  },
);
