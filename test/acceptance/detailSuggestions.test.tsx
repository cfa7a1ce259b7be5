import { screen } from '@testing-library/react-native';

import { pressButtons } from '../appActions';
import { buildRecordForPlan } from '../fixtureCatalog';
import { renderApp } from '../renderApp';

const streamly = buildRecordForPlan('streamly-standard');

async function openDetail(subscription) {
  const app = await renderApp({ data: { subscriptions: [subscription] } });
  await pressButtons(app, new RegExp(`^${subscription.savedName}`));
  return app;
}

test('a plan switch can be applied', async () => {
  const app = await openDetail(streamly);
  await pressButtons(app, 'Switch to Standard Yearly, Save ¥200 a month');

  await pressButtons(app, 'Switch plan');

  expect(screen.getByRole('heading', { name: 'You’ll save ¥2,400 a year' })).toBeOnTheScreen();
});

test('a family plan asks for the share count first', async () => {
  const app = await openDetail(buildRecordForPlan('tunebox-individual'));
  await pressButtons(app, /^Switch to Family/);

  await pressButtons(app, 'Choose how many share it');
  await pressButtons(app, /^2 people/);

  expect(screen.getByLabelText('New monthly total, ¥840')).toBeOnTheScreen();
});

test('hiding the last suggestion removes the section', async () => {
  const app = await openDetail(streamly);
  await pressButtons(app, /^Switch to/);

  await pressButtons(app, 'Not for me');

  expect(screen.getByRole('button', { name: 'Mark cancelled' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Suggestion' })).not.toBeOnTheScreen();
});
