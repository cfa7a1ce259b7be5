import { blendColors, getContrastRatio, withOpacity } from './colorMath';

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#7C3AED', '#7C3AED', 1],
])('the contrast ratio of %s and %s is %d', (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected, 2);
});

test('blendColors weights the colour by its opacity', () => {
  expect(blendColors('#FF0000', '#0000FF', 0.2)).toBe('#3300CC');
});

test('withOpacity appends the alpha byte', () => {
  expect(withOpacity('#112233', 0.2)).toBe('#11223333');
});
