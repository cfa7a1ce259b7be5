import { screen } from '@testing-library/react-native';

import { buildRecordForPlan } from '../fixtureCatalog';
import { advanceTimers, createTestServices, renderApp } from '../renderApp';

const data = { subscriptions: [buildRecordForPlan('streamly-standard')] };

test('the widget moves past a charge while the app is closed', async () => {
  const { services, closeApp } = await renderApp({ data });
  closeApp();

  services.clock.setNow('2027-01-21T00:00');

  expect(services.widget.getContent().nextChargeLabel).toBe('Next · Feb 20');
});

test('turning the lock on hides the figures', async () => {
  const { services, user } = await renderApp({ data });

  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(screen.getByRole('switch', { name: /Lock with Face ID/ }));
  await advanceTimers();

  expect(services.widget.getContent().kind).toBe('locked');
});

test('a change that the widget does not show sends no timeline', async () => {
  const { services, user } = await renderApp({ data });
  const setTimeline = jest.spyOn(services.widget, 'setTimeline');

  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(screen.getByRole('switch', { name: /Usage questions/ }));
  await advanceTimers();

  expect(setTimeline).not.toHaveBeenCalled();
});

test('unreadable storage sends no timeline', async () => {
  const services = createTestServices({ data });
  services.storage.setString('data', 'not JSON');

  await renderApp({ services });

  expect(services.widget.getTimeline()).toBeNull();
});
