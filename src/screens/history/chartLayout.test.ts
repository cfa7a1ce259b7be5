import { calculateChartLayout } from './chartLayout';

const INPUT = { chartWidth: 300, monthCount: 24, valueLength: '9,398'.length, fontSize: 11 };

describe('calculateChartLayout', () => {
  test('divides the width into whole columns', () => {
    expect(calculateChartLayout(INPUT)).toEqual({ columnWidth: 50, visibleColumnCount: 6 });
  });

  test('widens the columns for a longer value', () => {
    expect(calculateChartLayout({ ...INPUT, valueLength: '1,000,000'.length })).toEqual({
      columnWidth: 75,
      visibleColumnCount: 4,
    });
  });

  test('spreads a short series over the whole width', () => {
    expect(calculateChartLayout({ ...INPUT, monthCount: 2 })).toEqual({
      columnWidth: 150,
      visibleColumnCount: 2,
    });
  });
});
