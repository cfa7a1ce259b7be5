import { screen } from '@testing-library/react-native';

import { buildSubscriptionRecord } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { renderApp } from '../renderApp';

const STREAMLY = buildRecordForPlan('streamly-standard', { billingAnchorDate: '2026-12-16' });

describe('a clock set a year ahead and back', () => {
  async function moveClockAndBack() {
    const app = await renderApp({
      data: {
        subscriptions: [STREAMLY, buildSubscriptionRecord({ cancelDate: '2027-03-01' })],
        monthlySnapshots: [{ month: '2026-12', totalYen: 700 }],
        lastChangeMonth: '2027-01',
      },
    });
    const dataBefore = app.readStoredData();
    const pendingBefore = app.services.notifications.getPending();
    await app.setNow('2028-01-11T10:00');
    await app.enterBackground();
    await app.setNow('2027-01-11T11:00');
    await app.enterForeground();
    return { ...app, dataBefore, pendingBefore };
  }

  test('changes no subscription and no past month', async () => {
    const { readStoredData, dataBefore } = await moveClockAndBack();

    const { subscriptions, monthlySnapshots } = readStoredData();
    expect(subscriptions).toEqual(dataBefore.subscriptions);
    expect(monthlySnapshots.filter(({ month }) => month <= '2027-01')).toEqual(
      dataBefore.monthlySnapshots,
    );
  });

  test('leaves the same reminders pending', async () => {
    const { services, pendingBefore } = await moveClockAndBack();

    expect(services.notifications.getPending()).toEqual(pendingBefore);
  });
});

describe('in Tokyo at 08:30 on the 1st, while UTC is still in the previous month', () => {
  const options = {
    now: '2027-02-01T08:30',
    data: {
      subscriptions: [{ ...STREAMLY, billingAnchorDate: '2027-01-04' }],
      lastChangeMonth: '2027-01',
    },
  };

  test('the new month has begun', async () => {
    await renderApp(options);

    expect(screen.getByRole('heading', { name: 'February' })).toBeOnTheScreen();
  });

  test("the day's question is pending for 09:00", async () => {
    const { services } = await renderApp(options);

    expect(services.notifications.getPending()[0].at).toBe('2027-02-01T00:00:00.000Z');
  });
});
