import { preventWordBreaks } from './preventWordBreaks';

test.each([
  ['YouTube Premium', 'YouTube Premium'],
  ['Canvaプロ', 'Canvaプ-ロ'],
  ['楽天マガジン', '楽-天マ-ガ-ジ-ン'],
  ['ディズニープラス', 'デ-ィ-ズ-ニ-ープ-ラ-ス'],
])('joins the characters of each Japanese word in %s', (name, expected) => {
  expect(preventWordBreaks(name).replaceAll('\u2060', '-')).toBe(expected);
});
