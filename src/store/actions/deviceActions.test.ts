import { buildSubscriptionInput, buildSubscriptionRecord } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { createAppStore } from '../createAppStore';
import { selectMonthlyDifference, selectMonthSeries } from '../selectors/historySelectors';
import { selectSubscription, selectSubscriptions } from '../selectors/subscriptionSelectors';

function createStoreWithHistory() {
  return createTestStore({
    subscriptions: [
      buildSubscriptionRecord({ id: 'active', priceYen: 1000 }),
      buildSubscriptionRecord({ priceYen: 500, trialEndDate: '2027-02-10' }),
      buildSubscriptionRecord({ priceYen: 200, cancelDate: '2027-04-15' }),
    ],
    monthlySnapshots: [{ month: '2026-12', totalYen: 3000 }],
    lastChangeMonth: '2027-01',
  });
}

describe('a launch after 5 closed months', () => {
  function launchInJune() {
    const { services } = createStoreWithHistory();
    services.clock.setNow('2027-06-11T10:00');
    return createAppStore(services).getState();
  }

  test('fills in the skipped months', () => {
    const totals = selectMonthSeries(launchInJune()).map(({ totalYen }) => totalYen);

    expect(totals).toEqual([3000, 1200, 1700, 1700, 1500, 1500, 1500]);
  });

  test('shows the right next charge', () => {
    expect(selectSubscription(launchInJune(), 'active')?.nextChargeDate).toBe('2027-06-20');
  });
});

test.each(['2028-01-11T10:00', '2026-01-11T10:00'])(
  'a clock set to %s and corrected changes no subscription and no month',
  (wrongNow) => {
    const { select, setNow } = createStoreWithHistory();
    const subscriptions = select(selectSubscriptions);
    const monthSeries = select(selectMonthSeries);

    setNow(wrongNow);
    setNow('2027-01-11T10:00');

    expect(select(selectSubscriptions)).toEqual(subscriptions);
    expect(select(selectMonthSeries)).toEqual(monthSeries);
  },
);

test('a change at 08:30 on the 1st in Tokyo leaves the previous month as it was', () => {
  const { services, actions, select } = createStoreWithHistory();
  services.clock.setNow('2027-02-01T08:30');

  actions.addSubscription(buildSubscriptionInput({ priceYen: 800 }));

  expect(select(selectMonthlyDifference)).toBe(800);
});

test('a change in a month that no refresh has seen leaves the skipped months as they were', () => {
  const { services, actions, select } = createStoreWithHistory();
  services.clock.setNow('2027-03-05T10:00');

  actions.deleteSubscription('active');

  expect(select(selectMonthSeries).map(({ totalYen }) => totalYen)).toEqual([
    3000, 1200, 1700, 700,
  ]);
});
