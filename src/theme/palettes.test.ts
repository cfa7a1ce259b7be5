import { accentColorSchema } from '../domain/settings/settingsSchema';
import { getContrastRatio } from './colorMath';
import { createPalette } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'muted'];
const TEXT_COLORS = ['text', 'secondary', ...TONES];
const SURFACES = [
  'background',
  'surface',
  'card',
  'selectedCard',
  'warningSoft',
  'topCircle',
  'bottomCircle',
];

function listLowContrastPairs(palette, pairs) {
  return pairs
    .map(([text, surface]) => ({
      text,
      surface,
      ratio: getContrastRatio(palette[text], palette[surface]),
    }))
    .filter(({ ratio }) => ratio < MIN_TEXT_CONTRAST);
}

const themes = accentColorSchema.options.flatMap((accent) => [
  ['dark', accent],
  ['light', accent],
]);

describe.each(themes)('the %s %s palette', (colorScheme, accentColor) => {
  const palette = createPalette(colorScheme, accentColor);

  test('has 4.5:1 contrast for every text colour on every surface', () => {
    const pairs = TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface]));
    expect(listLowContrastPairs(palette, pairs)).toEqual([]);
  });

  test('has 4.5:1 contrast for each tone on its own tint', () => {
    const pairs = TONES.map((tone) => [tone, `${tone}Soft`]);
    expect(listLowContrastPairs(palette, pairs)).toEqual([]);
  });

  test("has 4.5:1 contrast for text over a hero card's circle", () => {
    const pairs = ['text', 'secondary', 'muted', 'success'].map((text) => [text, 'primarySoft']);
    expect(listLowContrastPairs(palette, pairs)).toEqual([]);
  });

  test('has 4.5:1 contrast on filled controls', () => {
    const pairs = [
      ['onFill', 'primaryFill'],
      ['onFill', 'dangerFill'],
    ];
    expect(listLowContrastPairs(palette, pairs)).toEqual([]);
  });
});
