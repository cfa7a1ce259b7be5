import { screen } from '@testing-library/react-native';

import { buildSubscriptionRecord } from './builders';
import { renderApp } from './renderApp';

test('null data launches a new install', async () => {
  await renderApp({ data: null });

  expect(screen.getByRole('radio', { name: /Student/ })).toBeOnTheScreen();
});

test('language sets the device language', async () => {
  await renderApp({ data: null, language: 'ja' });

  expect(screen.getByRole('radio', { name: /学生/ })).toBeOnTheScreen();
});

test('relaunchApp starts over the same storage', async () => {
  const { user, relaunchApp } = await renderApp({ data: null });
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await user.press(screen.getByRole('button', { name: 'Turn on reminders' }));

  await relaunchApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('advanceDays reaches the running app', async () => {
  const { advanceDays, readStoredData } = await renderApp({
    data: { subscriptions: [buildSubscriptionRecord()], lastChangeMonth: '2027-01' },
  });

  await advanceDays(30);

  expect(readStoredData().monthlySnapshots.at(-1)?.month).toBe('2027-02');
});
