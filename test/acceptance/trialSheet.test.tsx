import { screen } from '@testing-library/react-native';

import { buildRecordForPlan } from '../fixtureCatalog';
import { pressButton } from '../formActions';
import { renderApp } from '../renderApp';

const trial = buildRecordForPlan('tunebox-individual', {
  trialEndDate: '2027-01-13',
  billingAnchorDate: '2027-01-13',
});

async function openTrialSheet({ settings, now } = {}) {
  const app = await renderApp({ data: { subscriptions: [trial], settings }, now });
  await pressButton(app.user, /^Trial ends/);
  return app;
}

test('a running trial has a banner and is not in the total', async () => {
  await renderApp({ data: { subscriptions: [trial] } });

  expect(screen.getByText('Trial ends in 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monthly total, ¥0')).toBeOnTheScreen();
});

test('the sheet names the day before the end as the last safe day', async () => {
  await openTrialSheet();

  expect(screen.getByText(/Cancel by Tue, Jan 12 to pay nothing/)).toBeOnTheScreen();
});

test('on the last day the sheet names no past date', async () => {
  await openTrialSheet({ now: '2027-01-13T10:00' });

  expect(screen.getByText(/You may be charged today/)).toBeOnTheScreen();
});

test('a student is told of the student plan', async () => {
  await openTrialSheet({ settings: { status: 'student' } });

  expect(screen.getByText('Student, ¥480 a month')).toBeOnTheScreen();
});

test('"Continue paid" adds the subscription to the total', async () => {
  const { user } = await openTrialSheet();

  await pressButton(user, 'Continue paid');

  expect(screen.getByLabelText('Monthly total, ¥980')).toBeOnTheScreen();
});

test('"Cancel the trial" opens the cancellation page', async () => {
  const { user, services } = await openTrialSheet();

  await pressButton(user, 'Cancel the trial');

  expect(services.links.getOpenedUrls()).toEqual(['https://tunebox.example.com/cancel']);
});

test('the sheet closes when the trial ends while it is open', async () => {
  const { advanceDays } = await openTrialSheet({ now: '2027-01-13T23:00' });

  await advanceDays(1);

  expect(screen.getByLabelText('Monthly total, ¥980')).toBeOnTheScreen();
});
