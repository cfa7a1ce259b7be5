import { fireEvent, screen } from '@testing-library/react-native';

import { openTab } from '../appActions';
import { buildSubscriptionRecord } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { pressButton } from '../formActions';
import { renderApp } from '../renderApp';

const threeItems = [
  buildSubscriptionRecord({ customName: 'Gym' }),
  buildSubscriptionRecord({ customName: 'Club', keep: true }),
  buildSubscriptionRecord({ customName: 'Salon' }),
];
const premium = buildRecordForPlan('streamly-premium');

async function openBudget(subscriptions, plus = true) {
  const app = await renderApp({ data: { subscriptions, settings: { plus } } });
  await openTab(app, 'Review');
  await pressButton(app.user, 'Budget');
  return app;
}

function typeBudget(text) {
  fireEvent.changeText(screen.getByLabelText('Monthly budget'), text);
}

test('a ¥1,500 budget keeps the marked item and drops the other two', async () => {
  await openBudget(threeItems);

  typeBudget('1500');

  const texts = screen.getAllByText(/^(Stays|Dropped|Gym|Club|Salon)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Stays',
    'Club',
    'Dropped',
    'Gym',
    'Salon',
  ]);
  expect(screen.getByText('New total ¥1,000')).toBeOnTheScreen();
});

test('a budget below the Keep items explains the shortfall', async () => {
  await openBudget(threeItems);

  typeBudget('500');

  expect(screen.getByText(/They cost ¥500 more than this budget/)).toBeOnTheScreen();
});

test('a sufficient budget offers nothing to apply', async () => {
  await openBudget(threeItems);

  typeBudget('3000');

  expect(screen.getByText('Everything fits')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Apply/ })).not.toBeOnTheScreen();
});

test('toggling Keep updates the result in place', async () => {
  const { user } = await openBudget(threeItems);
  typeBudget('1500');

  await user.press(screen.getByRole('switch', { name: 'Keep Gym' }));

  expect(screen.getByText('¥500 short')).toBeOnTheScreen();
});

test('a full-width budget gives the same result', async () => {
  await openBudget(threeItems);

  typeBudget('２，５００円');

  expect(screen.getByText('New total ¥2,000')).toBeOnTheScreen();
});

test.each(['0', 'abc', '1000001'])('the budget %s shows an error', async (text) => {
  await openBudget(threeItems);

  typeBudget(text);

  expect(screen.getByText('Enter a whole number from 1 to 1,000,000')).toBeOnTheScreen();
});

test('a switch to a yearly plan shows its upfront price', async () => {
  await openBudget([premium]);

  typeBudget('1100');

  expect(screen.getByText(/^Lower tier: Standard Yearly, ¥12,000 upfront/)).toBeOnTheScreen();
});

test('applying switches the plan and records the saving', async () => {
  const { user, readStoredData } = await openBudget([premium]);
  typeBudget('900');

  await pressButton(user, 'Apply 1 change');

  expect(readStoredData()).toMatchObject({
    subscriptions: [{ planId: 'streamly-basic' }],
    reviewEvents: [{ type: 'cheaperPlan', beforeYen: 2000, afterYen: 800 }],
  });
});

test("applying a drop opens the service's cancellation page", async () => {
  const { user, services } = await openBudget([premium]);
  typeBudget('100');

  await pressButton(user, 'Apply 1 change');

  expect(services.links.getOpenedUrls()).toEqual(['https://streamly.example.com/cancel']);
});

test('a free user sees an example from their own list instead of the input', async () => {
  await openBudget(threeItems, false);

  expect(screen.getByText('Your list at ¥2,200 a month')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Monthly budget')).not.toBeOnTheScreen();
});

test('without subscriptions the screen offers to add one', async () => {
  await openBudget([]);

  expect(screen.getByText('Nothing to budget yet')).toBeOnTheScreen();
});
