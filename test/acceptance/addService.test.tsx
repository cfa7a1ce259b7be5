import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectOption } from '../formActions';
import { renderApp } from '../renderApp';

async function renderAddService() {
  const app = await renderApp();
  await pressButton(app.user, 'Add a subscription');
  return app;
}

function listVisibleServices() {
  return ['Streamly', 'Tunebox', 'Melodia', 'Newsly'].filter((name) =>
    screen.queryByRole('button', { name }),
  );
}

test('lists every service by default', async () => {
  await renderAddService();

  expect(listVisibleServices()).toEqual(['Streamly', 'Tunebox', 'Melodia', 'Newsly']);
});

test('filters by category', async () => {
  const { user } = await renderAddService();

  await selectOption(user, 'Music');

  expect(listVisibleServices()).toEqual(['Tunebox', 'Melodia']);
});

test.each([' STREAM ', 'すとり', 'ｽﾄﾘｰﾑﾘｰ'])('finds a service by the query "%s"', async (query) => {
  const { user } = await renderAddService();

  await enterText(user, 'Search services', query);

  expect(listVisibleServices()).toEqual(['Streamly']);
});

test('searches outside the selected category', async () => {
  const { user } = await renderAddService();
  await selectOption(user, 'Music');

  await enterText(user, 'Search services', 'news');

  expect(listVisibleServices()).toEqual(['Newsly']);
});

test('restores the grid when the search is cleared', async () => {
  const { user } = await renderAddService();
  await enterText(user, 'Search services', 'news');

  await pressButton(user, 'Clear search');

  expect(listVisibleServices()).toHaveLength(4);
});

test.each(['Add it manually', 'Not listed'])(
  'prefills the manual name with the query after "%s"',
  async (buttonName) => {
    const { user } = await renderAddService();
    await enterText(user, 'Search services', '　近所のジム ');

    await pressButton(user, buttonName);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('近所のジム');
  },
);

test('reports a prefilled name that is too long', async () => {
  const { user } = await renderAddService();
  await enterText(user, 'Search services', 'x'.repeat(41));

  await pressButton(user, 'Not listed');

  expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer');
});
