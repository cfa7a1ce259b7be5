import { screen } from '@testing-library/react-native';

import type { SubscriptionRecord } from '../../src/domain/subscriptions/subscriptionSchema';
import { buildSubscriptionRecord } from '../builders';
import { pressButton } from '../formActions';
import { renderApp } from '../renderApp';

const GYM = { customName: 'Gym', billingAnchorDate: '2026-12-20', priceYen: 1000 };
const NEWS = { customName: 'News', billingAnchorDate: '2026-12-05', priceYen: 450 };
const CLOUD = {
  customName: 'Cloud',
  billingAnchorDate: '2026-02-15',
  priceYen: 5900,
  cycle: 'year',
} as const;

async function openCalendar(overrides: Partial<SubscriptionRecord>[]) {
  const subscriptions = overrides.map((fields) => buildSubscriptionRecord(fields));
  const app = await renderApp({ data: { subscriptions } });
  await pressButton(app.user, 'Calendar');
  return app;
}

describe('the summary', () => {
  test('splits the current month at today', async () => {
    await openCalendar([GYM, NEWS, CLOUD]);

    expect(screen.getByLabelText('Still to pay, ¥1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Charged so far, ¥450')).toBeOnTheScreen();
    expect(screen.getByLabelText('Month total, ¥1,450')).toBeOnTheScreen();
  });

  test('counts a yearly plan in full in its renewal month', async () => {
    const { user } = await openCalendar([GYM, CLOUD]);

    await pressButton(user, 'Next month');

    expect(screen.getByLabelText('To pay, ¥6,900')).toBeOnTheScreen();
  });

  test('counts a charge as paid on the following day', async () => {
    const { setNow } = await openCalendar([GYM]);

    await setNow('2027-01-21T00:01');

    expect(screen.getByLabelText('Charged so far, ¥1,000')).toBeOnTheScreen();
  });
});

describe('the month range', () => {
  test('starts at the current month', async () => {
    await openCalendar([GYM]);

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('ends twelve months ahead', async () => {
    const { user } = await openCalendar([GYM]);

    for (let pressCount = 0; pressCount < 12; pressCount += 1) {
      await pressButton(user, 'Next month');
    }

    expect(screen.getByRole('heading', { name: 'January 2028' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('a day cell', () => {
  test('announces today', async () => {
    await openCalendar([GYM]);

    expect(screen.getByLabelText('Mon, Jan 11, today, no charges')).toBeOnTheScreen();
  });

  test('announces the count and sum of its charges', async () => {
    await openCalendar([GYM, GYM, GYM]);

    expect(screen.getByLabelText('Wed, Jan 20, 3 charges, ¥3,000')).toHaveTextContent(/\+2$/);
  });

  test('filters the list when pressed', async () => {
    const { user } = await openCalendar([GYM, NEWS]);

    await pressButton(user, /^Tue, Jan 5,/);

    expect(screen.getByLabelText(/^Tue, Jan 5,/)).toBeSelected();
    expect(screen.getByText('News')).toBeOnTheScreen();
    expect(screen.queryByText('Gym')).not.toBeOnTheScreen();
  });

  test('without charges says so when pressed', async () => {
    const { user } = await openCalendar([GYM]);

    await pressButton(user, /^Tue, Jan 12,/);

    expect(screen.getByText('Nothing is charged on this day.')).toBeOnTheScreen();
  });

  test('is deselected by Show whole month', async () => {
    const { user } = await openCalendar([GYM]);
    await pressButton(user, /^Tue, Jan 12,/);

    await pressButton(user, 'Show whole month');

    expect(screen.getByText('Gym')).toBeOnTheScreen();
  });

  test('is deselected when the current month ends', async () => {
    const { user, setNow } = await openCalendar([GYM]);
    await pressButton(user, /^Tue, Jan 12,/);

    await setNow('2027-02-01T08:30');

    expect(screen.getByLabelText('Gym, Sat, Feb 20, ¥1,000, monthly')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('opens the subscription of a pressed charge', async () => {
    const { user } = await openCalendar([GYM]);

    await pressButton(user, 'Gym, Wed, Jan 20, ¥1,000, monthly');

    expect(await screen.findByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  });

  test("labels a trial's first charge", async () => {
    await openCalendar([{ ...GYM, billingAnchorDate: '2027-01-25', trialEndDate: '2027-01-25' }]);

    expect(
      screen.getByLabelText('Gym, Mon, Jan 25, After trial, ¥1,000, first charge'),
    ).toBeOnTheScreen();
  });

  test('is empty in a month after the cancellation date', async () => {
    const { user } = await openCalendar([{ ...GYM, cancelDate: '2027-02-01' }]);

    await pressButton(user, 'Next month');

    expect(screen.getByRole('heading', { name: 'No charges in February' })).toBeOnTheScreen();
  });

  test('mounts only the first rows of 200 charges', async () => {
    await openCalendar(Array.from({ length: 200 }, () => GYM));

    expect(screen.getAllByLabelText(/^Gym, Wed, Jan 20/).length).toBeLessThan(20);
  });
});
