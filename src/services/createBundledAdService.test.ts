import { createBundledAdService } from './createBundledAdService';

function getFeatureAt(localTime) {
  const clock = { getNow: () => new Date(localTime), setTimer: jest.fn() };
  return createBundledAdService(clock).getBanner()?.feature;
}

test('keeps one banner for a whole local day', () => {
  expect(getFeatureAt('2027-01-11T00:00')).toBe(getFeatureAt('2027-01-11T23:59'));
});

test('advertises every Plus feature in five consecutive days', () => {
  const dates = ['2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];

  const features = dates.map((date) => getFeatureAt(`${date}T08:30`));

  expect(features.sort()).toEqual([
    'appearance',
    'budget',
    'cancelReminder',
    'noAds',
    'priceAlerts',
  ]);
});
