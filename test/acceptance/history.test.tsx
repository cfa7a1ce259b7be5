import { screen } from '@testing-library/react-native';

import type { StoredData } from '../../src/domain/data/dataSchema';
import { listMonths } from '../../src/domain/dates/calendar';
import { openTab } from '../appActions';
import { buildReviewEvent, buildSubscriptionRecord } from '../builders';
import { renderApp } from '../renderApp';

/** Starts with one ¥1,000 subscription, whose id is `gym`, unless `data` replaces it. */
async function openHistory(data: Partial<StoredData> = {}) {
  const subscriptions = [buildSubscriptionRecord({ id: 'gym' })];
  const app = await renderApp({ data: { subscriptions, lastChangeMonth: '2027-01', ...data } });
  await openTab(app, 'History');
  return app;
}

describe('empty states', () => {
  test('without data, History asks for a subscription', async () => {
    await openHistory({ subscriptions: [], lastChangeMonth: null });

    expect(screen.getByRole('heading', { name: 'No history yet' })).toBeOnTheScreen();
  });

  test('with one month, the chart says when a comparison appears', async () => {
    await openHistory();

    expect(screen.getByText(/Come back next month to compare/)).toBeOnTheScreen();
  });

  test('without events, a button opens the Review tab', async () => {
    const { user } = await openHistory();

    await user.press(screen.getByRole('button', { name: 'Find savings' }));

    expect(screen.getByRole('tab', { name: /^Review/ })).toBeSelected();
  });
});

describe('the chart', () => {
  const monthlySnapshots = [
    { month: '2026-11', totalYen: 1200 },
    { month: '2026-12', totalYen: 1700 },
  ];

  test('opens with the current month selected', async () => {
    await openHistory({ monthlySnapshots });

    expect(screen.getByRole('radio', { name: 'January 2027, ¥1,000' })).toBeChecked();
    expect(screen.getByLabelText('Down ¥700 from December')).toBeOnTheScreen();
  });

  test("pressing a bar shows that month's total and change", async () => {
    const { user } = await openHistory({ monthlySnapshots });

    await user.press(screen.getByRole('radio', { name: 'December 2026, ¥1,700' }));

    expect(screen.getByText('¥1,700')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up ¥500 from November')).toBeOnTheScreen();
  });

  test('the Previous month button stops at the first month', async () => {
    const { user } = await openHistory({ monthlySnapshots });

    await user.press(screen.getByRole('button', { name: 'Previous month' }));
    await user.press(screen.getByRole('button', { name: 'Previous month' }));

    expect(screen.getByText('First month')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('a new month is added and selected without a relaunch', async () => {
    const { setNow } = await openHistory({ monthlySnapshots });

    await setNow('2027-02-01T08:30');

    expect(screen.getByRole('radio', { name: 'February 2027, ¥1,000' })).toBeChecked();
    expect(screen.getByText('No change from January')).toBeOnTheScreen();
  });

  test('only the latest bars of ten years are mounted', async () => {
    const months = listMonths('2017-01', '2026-12');
    await openHistory({ monthlySnapshots: months.map((month) => ({ month, totalYen: 500 })) });

    expect(screen.getByRole('radio', { name: /^January 2027/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^January 2020/ })).not.toBeOnTheScreen();
  });
});

describe('spending by category', () => {
  const subscriptions = [
    buildSubscriptionRecord({ category: 'video', priceYen: 4000 }),
    buildSubscriptionRecord({ category: 'music', priceYen: 3000 }),
    buildSubscriptionRecord({ category: 'games', priceYen: 2000 }),
    buildSubscriptionRecord({ category: 'news', priceYen: 1000 }),
  ];

  test('a row states the amount and its share', async () => {
    await openHistory({ subscriptions });

    expect(screen.getByLabelText('Video, ¥4,000, 40%')).toBeOnTheScreen();
  });

  test('categories after the third appear on request', async () => {
    const { user } = await openHistory({ subscriptions });
    expect(screen.queryByText('News')).not.toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Show all 4' }));

    expect(screen.getByText('News')).toBeOnTheScreen();
  });
});

describe('review events', () => {
  const planSwitch = buildReviewEvent({
    subscriptionId: 'gym',
    type: 'cheaperPlan',
    beforeYen: 1400,
    afterYen: 1000,
  });

  test('the total saved is shown per month and per year', async () => {
    await openHistory({ reviewEvents: [planSwitch, buildReviewEvent({ beforeYen: 600 })] });

    expect(screen.getByLabelText('Saved by your reviews, ¥1,000')).toBeOnTheScreen();
    expect(screen.getByText('That’s ¥12,000 a year')).toBeOnTheScreen();
  });

  test('events are grouped by month, latest first', async () => {
    const earlierEvent = buildReviewEvent({ at: '2026-11-20T03:00:00.000Z' });
    await openHistory({ reviewEvents: [earlierEvent, planSwitch] });

    const [firstHeading, secondHeading] = screen.getAllByRole('heading', { name: /^Reviews/ });

    expect(firstHeading).toHaveTextContent('Reviews · January 2027');
    expect(secondHeading).toHaveTextContent('Reviews · November 2026');
  });

  test('pressing an event opens its subscription', async () => {
    const { user } = await openHistory({ reviewEvents: [planSwitch] });

    await user.press(
      screen.getByRole('button', { name: 'Gym, Jan 4, Cheaper plan, saves ¥400 a month' }),
    );

    expect(await screen.findByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  });

  test('the event of a deleted subscription keeps its name and is not a button', async () => {
    await openHistory({ reviewEvents: [buildReviewEvent({ savedName: 'Yoga' })] });

    expect(
      screen.getByLabelText('Yoga, Jan 4, Cancelled, Deleted, saves ¥1,000 a month'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Yoga/ })).not.toBeOnTheScreen();
  });

  test('a continued trial is a cost', async () => {
    const event = buildReviewEvent({ type: 'trialContinue', beforeYen: 0, afterYen: 1500 });
    await openHistory({ reviewEvents: [event] });

    expect(screen.getByLabelText(/costs ¥1,500 a month/)).toHaveTextContent(/\+¥1,500/);
    expect(screen.getByLabelText('Saved by your reviews, ¥0')).toBeOnTheScreen();
  });

  test('a resumed cancellation is not counted', async () => {
    const resumedAt = '2027-01-09T03:00:00.000Z';
    await openHistory({ reviewEvents: [buildReviewEvent({ subscriptionId: 'gym', resumedAt })] });

    expect(screen.getByRole('button', { name: /Resumed Jan 9/ })).toHaveTextContent(/not counted/);
    expect(screen.getByLabelText('Saved by your reviews, ¥0')).toBeOnTheScreen();
  });

  test('only the first rows of 200 events are mounted', async () => {
    await openHistory({ reviewEvents: Array.from({ length: 200 }, () => buildReviewEvent()) });

    expect(screen.getAllByLabelText(/saves ¥1,000 a month/).length).toBeLessThan(20);
  });
});
