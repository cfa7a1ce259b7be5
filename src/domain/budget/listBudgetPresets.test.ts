import { listBudgetPresets } from './listBudgetPresets';

test.each([
  [11_858, [10_500, 8500, 5500]],
  [3000, [2700, 2200, 1500]],
  [150, [100]],
  [0, []],
  [5_000_000, [1_000_000]],
])('the presets for a total of %d are %j', (totalYen, expected) => {
  expect(listBudgetPresets(totalYen)).toEqual(expected);
});
