import { screen } from '@testing-library/react-native';

import { buildReviewEvent, buildSubscriptionRecord } from '../builders';
import { pressButton } from '../formActions';
import { renderApp } from '../renderApp';

const gym = buildSubscriptionRecord({ customName: 'Gym', cancelDate: '2027-01-14' });
const data = { subscriptions: [gym], reviewEvents: [buildReviewEvent({ subscriptionId: gym.id })] };

test('before its date, the row says when it ends and still counts', async () => {
  await renderApp({ data });

  expect(screen.getByText('Ends on Jan 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monthly total, ¥1,000')).toBeOnTheScreen();
});

test('the total drops on the day without a restart', async () => {
  const { advanceDays } = await renderApp({ data });

  await advanceDays(3);

  expect(screen.getByLabelText('Monthly total, ¥0')).toBeOnTheScreen();
});

test('resuming before the date removes the review event', async () => {
  const { user, readStoredData } = await renderApp({ data });

  await pressButton(user, /^Gym, /);
  await pressButton(user, 'Resume');

  expect(readStoredData()).toMatchObject({
    subscriptions: [{ cancelDate: null }],
    reviewEvents: [],
  });
});

test('"Yes, cancelled" removes the card', async () => {
  const { user } = await renderApp({ data, now: '2027-01-14T10:00' });

  await pressButton(user, 'Yes, cancelled');

  expect(screen.queryByText('Did you cancel Gym?')).not.toBeOnTheScreen();
});

test('"Not yet" returns the subscription to the total', async () => {
  const { user } = await renderApp({ data, now: '2027-01-14T10:00' });

  await pressButton(user, 'Not yet');

  expect(screen.getByLabelText('Monthly total, ¥1,000')).toBeOnTheScreen();
});

test('a confirmed cancellation is not asked about', async () => {
  const subscriptions = [{ ...gym, isCancellationConfirmed: true }];
  await renderApp({ data: { subscriptions }, now: '2027-01-14T10:00' });

  expect(screen.queryByText('Did you cancel Gym?')).not.toBeOnTheScreen();
});
