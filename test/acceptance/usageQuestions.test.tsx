import { screen } from '@testing-library/react-native';

import { buildSubscriptionRecord } from '../builders';
import { pressButton } from '../formActions';
import { renderApp } from '../renderApp';

const gym = buildSubscriptionRecord({
  customName: 'Gym',
  priceYen: 3000,
  billingAnchorDate: '2026-12-13',
});
const club = buildSubscriptionRecord({ customName: 'Club', billingAnchorDate: '2026-12-14' });

async function openQuestions(subscriptions) {
  const app = await renderApp({ data: { subscriptions } });
  await pressButton(app.user, /^Still using|charges coming up/);
  return app;
}

test('no question is due four days before a charge', async () => {
  await renderApp({ data: { subscriptions: [club] }, now: '2027-01-10T10:00' });

  expect(screen.queryByText('Still using Club?')).not.toBeOnTheScreen();
});

test('a due question shows on Home when notifications are denied', async () => {
  await renderApp({
    data: { subscriptions: [club] },
    deviceState: { notificationPermission: 'denied' },
  });

  expect(screen.getByText('Still using Club?')).toBeOnTheScreen();
});

test('the sheet names the amount and the date', async () => {
  await openQuestions([gym]);

  expect(screen.getByText('¥3,000 will be charged on Jan 13')).toBeOnTheScreen();
});

test('an answer removes the card', async () => {
  const { user } = await openQuestions([gym]);

  await pressButton(user, 'Weekly or more');

  expect(screen.queryByText('Still using Gym?')).not.toBeOnTheScreen();
});

test('"Never" leads to the saving in Review', async () => {
  const { user } = await openQuestions([gym]);
  await pressButton(user, 'Never');
  expect(screen.getByText('You could save up to ¥3,000 a month')).toBeOnTheScreen();

  await pressButton(user, 'Review');

  expect(screen.getByRole('tab', { name: 'Review, 1 suggestion' })).toBeSelected();
});

test('several questions take one tap each', async () => {
  const { user, readStoredData } = await openQuestions([gym, club]);

  await pressButton(user, 'Never');
  await pressButton(user, 'Weekly or more');

  expect(readStoredData().usageAnswers).toMatchObject([
    { subscriptionId: gym.id, answer: 'none', askedFor: '2027-01-13' },
    { subscriptionId: club.id, answer: 'weekly', askedFor: '2027-01-14' },
  ]);
});

test('"Previous" lets an answer be replaced', async () => {
  const { user, readStoredData } = await openQuestions([gym, club]);
  await pressButton(user, 'Never');

  await pressButton(user, 'Previous');
  await pressButton(user, 'Weekly or more');

  expect(readStoredData().usageAnswers).toMatchObject([
    { subscriptionId: gym.id, answer: 'weekly' },
  ]);
});

test('a skipped question stays due', async () => {
  const { user } = await openQuestions([gym, club]);

  await pressButton(user, 'Skip');
  await pressButton(user, 'Never');

  expect(screen.getByText('Still using Gym?')).toBeOnTheScreen();
});

test('Android Back closes the sheet without an answer', async () => {
  const { pressBack } = await openQuestions([gym]);

  await pressBack();

  expect(screen.getByText('Still using Gym?')).toBeOnTheScreen();
});
