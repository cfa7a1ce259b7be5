import { flattenSvg } from './flattenSvg';

test('merges paths that are in different groups', () => {
  expect(flattenSvg('<path d="M1 1h4"/><g stroke="currentColor"><path d="m2 3v5"/></g>')).toBe(
    'M1 1h4M2 3v5',
  );
});

test('converts a circle to arcs', () => {
  expect(flattenSvg('<circle cx="24" cy="24" r="10" fill="none"/>')).toBe(
    'M24 14a10 10 0 1 0 0 20 10 10 0 1 0 0-20z',
  );
});

test('shrinks a filled dot so that the stroke covers it', () => {
  expect(flattenSvg('<circle cx="5" cy="5" r=".75" fill="currentColor"/>')).toBe(
    flattenSvg('<circle cx="5" cy="5" r=".25"/>'),
  );
});

test('converts a rounded rect to lines and arcs', () => {
  expect(flattenSvg('<rect x="1" y="1" width="8" height="6" rx="2"/>')).toBe(
    'M3 1h4a2 2 0 0 1 2 2v2a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2V3a2 2 0 0 1 2-2z',
  );
});

test('applies a transform to the coordinates', () => {
  expect(flattenSvg('<path d="M2 0h4" transform="rotate(90)"/>')).toBe('M0 2v4');
});

test('keeps a zero-length segment, which draws a dot', () => {
  expect(flattenSvg('<path d="M1 1h4M8 8h0"/>')).toBe('M1 1h4m3 7h0');
});

test('throws on an element that has no path equivalent', () => {
  expect(() => flattenSvg('<text>A</text>')).toThrow('does not reduce to one path');
});
