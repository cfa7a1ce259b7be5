import { getTrialEndDates } from './trialLengths';

test('clamps one month to the end of a short month', () => {
  expect(getTrialEndDates('2027-01-31')).toEqual({
    oneWeek: '2027-02-07',
    twoWeeks: '2027-02-14',
    oneMonth: '2027-02-28',
  });
});
