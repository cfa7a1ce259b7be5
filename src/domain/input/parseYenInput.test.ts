import { parseYenInput } from './parseYenInput';

test.each([
  '1200',
  '1,200',
  '１２００',
  '￥１，２００',
  '１、２００',
  '¥1200',
  '\\1,200',
  '1200円',
  ' ¥ 1200 ',
  '1200\u3000円',
])('reads "%s" as 1200', (text) => {
  expect(parseYenInput(text)).toBe(1200);
});

test.each([
  ['0', 0],
  ['1,000,000', 1_000_000],
])('accepts the boundary value %s', (text, expected) => {
  expect(parseYenInput(text)).toBe(expected);
});

test.each(['', ' ', 'abc', '12.5', '-1', '1e3', '0x10', '12,34', '1 200', '¥', '1000001'])(
  'rejects "%s"',
  (text) => {
    expect(parseYenInput(text)).toBeNull();
  },
);
