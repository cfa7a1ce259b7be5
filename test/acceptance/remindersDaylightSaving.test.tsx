/**
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import { buildSubscriptionRecord } from '../builders';
import { renderApp } from '../renderApp';

test.each([
  ['start', '2026-12-17', ['2027-02-14T14:00:00.000Z', '2027-03-14T13:00:00.000Z']],
  ['end', '2026-12-10', ['2027-10-07T13:00:00.000Z', '2027-11-07T14:00:00.000Z']],
])(
  'questions stay at 09:00 local time across the %s of daylight saving',
  async (_transition, billingAnchorDate, expectedTimes) => {
    const subscriptions = [buildSubscriptionRecord({ billingAnchorDate })];

    const { services } = await renderApp({ data: { subscriptions } });

    expect(services.notifications.getPending().map(({ at }) => at)).toEqual(
      expect.arrayContaining(expectedTimes),
    );
  },
);
