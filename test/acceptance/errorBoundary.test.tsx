import { screen } from '@testing-library/react-native';

import { buildSubscriptionRecord } from '../builders';
import { pressButton } from '../formActions';
import { createTestServices, renderApp } from '../renderApp';

test('a retry after a render error returns to Home with the data intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createTestServices({ data: { subscriptions: [buildSubscriptionRecord()] } });
  jest.spyOn(services.backButton, 'onBackPress').mockImplementationOnce(() => {
    throw new Error('Simulated failure while a sheet mounts');
  });
  const { user } = await renderApp({ services });
  await user.press(screen.getByRole('button', { name: /^Sort by/ }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  // React logs the error that the boundary caught.
  consoleError.mockClear();

  await pressButton(user, 'Try again');

  expect(screen.getByLabelText('Monthly total, ¥1,000')).toBeOnTheScreen();
});
