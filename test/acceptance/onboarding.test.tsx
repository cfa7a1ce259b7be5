import { screen } from '@testing-library/react-native';

import { pressButton } from '../formActions';
import { renderApp } from '../renderApp';

async function completeOnboarding(user, lastButtonName = 'Turn on reminders') {
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await pressButton(user, lastButtonName);
}

test('a first launch ends on Home with ¥0, the add prompt and no data', async () => {
  const { user, readStoredData } = await renderApp({ data: null });

  await completeOnboarding(user);

  expect(screen.getByLabelText('Monthly total, ¥0')).toBeOnTheScreen();
  expect(screen.getByText('Add your first subscription')).toBeOnTheScreen();
  expect(readStoredData()).toMatchObject({ subscriptions: [], monthlySnapshots: [] });
});

test('the chosen status is stored', async () => {
  const { user, readStoredData } = await renderApp({ data: null });

  await user.press(screen.getByRole('radio', { name: /^Student/ }));
  await completeOnboarding(user);

  expect(readStoredData().settings.status).toBe('student');
});

test('"Turn on reminders" requests the notification permission', async () => {
  const { user, services } = await renderApp({ data: null });

  await completeOnboarding(user);

  await expect(services.notifications.getPermissionStatus()).resolves.toBe('granted');
});

test('a denied permission prompt still completes onboarding', async () => {
  const { user, services } = await renderApp({ data: null });
  services.notifications.setPermissionResponse('denied');

  await completeOnboarding(user);

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

test('"Not now" leaves the notification permission undetermined', async () => {
  const { user, services } = await renderApp({ data: null });

  await completeOnboarding(user, 'Not now');

  await expect(services.notifications.getPermissionStatus()).resolves.toBe('notDetermined');
});

test('Android Back returns to the status step', async () => {
  const { user, pressBack } = await renderApp({ data: null });
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  await pressBack();

  expect(screen.getByRole('radio', { name: /^Student/ })).toBeOnTheScreen();
});

test('onboarding is not shown again after a relaunch', async () => {
  const { user, relaunchApp } = await renderApp({ data: null });
  await completeOnboarding(user);

  await relaunchApp();

  expect(screen.getByText('Add your first subscription')).toBeOnTheScreen();
});

test('a Japanese device gets Japanese', async () => {
  await renderApp({ data: null, language: 'ja' });

  expect(screen.getByRole('radio', { name: /^社会人/ })).toBeOnTheScreen();
});
