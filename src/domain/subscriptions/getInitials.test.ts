import { getInitials } from './getInitials';

test.each([
  ['Netflix', 'N'],
  ['anytime fitness', 'AF'],
  ['近所のジム', '近'],
  ['Gym 渋谷', 'G'],
  ['ｼﾞﾑ', 'ジ'],
  ['【月額】ヨガ', '月'],
  ['𠮷野家', '𠮷'],
  ['+++', '+'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
