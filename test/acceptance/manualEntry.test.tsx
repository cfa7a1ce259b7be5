import { screen } from '@testing-library/react-native';

import { enterText, openManualEntry, pickDate, pressButton, selectOption } from '../formActions';
import { renderApp } from '../renderApp';

const URL_LABEL = 'Cancellation page (optional)';

async function renderEmptyForm() {
  const app = await renderApp();
  await openManualEntry(app.user);
  return app;
}

async function renderFilledForm() {
  const app = await renderEmptyForm();
  await enterText(app.user, 'Name', 'Gym');
  await enterText(app.user, 'Price', '500');
  return app;
}

describe('validation', () => {
  test('shows no error on an untouched form', async () => {
    await renderEmptyForm();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('reports the required fields when an empty form is saved', async () => {
    const { user } = await renderEmptyForm();

    await pressButton(user, 'Save');

    expect(screen.getByText('Enter the price, or 0 if it’s free')).toBeOnTheScreen();
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test.each([
    ['Price', 'abc', 'Enter a whole number from 0 to 1,000,000'],
    ['Price', '1000001', 'The price can be ¥1,000,000 at most'],
    ['Name', '　', 'Enter a name'],
    ['Name', 'あ'.repeat(41), 'Use 40 characters or fewer'],
    [URL_LABEL, 'http://example.com', 'Enter a full address that starts with https://'],
  ])('disables Save and shows an error when %s is "%s"', async (label, text, message) => {
    const { user } = await renderFilledForm();

    await enterText(user, label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('lists the subscription after an invalid price is corrected', async () => {
    const { user } = await renderEmptyForm();
    await user.type(screen.getByLabelText('Name'), 'Gym');
    await user.type(screen.getByLabelText('Price'), 'abc');

    await user.clear(screen.getByLabelText('Price'));
    await user.type(screen.getByLabelText('Price'), '500');
    await pressButton(user, 'Save');

    expect(screen.getByRole('button', { name: /^Gym.*¥500/ })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('stores every field', async () => {
    const { user, readStoredData } = await renderFilledForm();
    await selectOption(user, 'Yearly');
    await pickDate(user, 'Next charge', '2027-01-27');
    await selectOption(user, 'Fitness');
    await selectOption(user, 'Carrier');
    await enterText(user, URL_LABEL, 'https://gym.example.com/leave');

    await pressButton(user, 'Save');

    expect(readStoredData().subscriptions).toMatchObject([
      {
        customName: 'Gym',
        priceYen: 500,
        cycle: 'year',
        billingAnchorDate: '2027-01-27',
        category: 'fitness',
        route: 'carrier',
        cancelUrl: 'https://gym.example.com/leave',
      },
    ]);
  });

  test.each([
    ['Price', '￥１，２００', { priceYen: 1200 }],
    ['Price', ' 1200円 ', { priceYen: 1200 }],
    ['Price', '0', { priceYen: 0 }],
    ['Name', '　近所のジム ', { customName: '近所のジム' }],
    ['Name', '🏋'.repeat(40), { customName: '🏋'.repeat(40) }],
    [URL_LABEL, ' Https://Example.com/A ', { cancelUrl: 'https://example.com/A' }],
  ])('parses %s typed as "%s"', async (label, text, expectedFields) => {
    const { user, readStoredData } = await renderFilledForm();

    await enterText(user, label, text);
    await pressButton(user, 'Save');

    expect(readStoredData().subscriptions).toMatchObject([expectedFields]);
  });

  test('rolls a past charge date forward', async () => {
    const { user } = await renderFilledForm();

    await pickDate(user, 'Next charge', '2027-01-05');

    expect(screen.getByRole('button', { name: 'Next charge, Fri, Feb 5, 2027' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('closes an unchanged form without a dialog', async () => {
    const { user } = await renderEmptyForm();

    await pressButton(user, 'Back');

    expect(screen.getByLabelText('Search services')).toBeOnTheScreen();
  });

  test('keeps the input when the discard dialog is declined', async () => {
    const { user } = await renderFilledForm();

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
  });

  test('closes a changed form when the discard dialog is confirmed', async () => {
    const { user } = await renderFilledForm();

    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');

    expect(screen.getByLabelText('Search services')).toBeOnTheScreen();
  });
});
