import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';

import { installNativeMocks } from './mocks/installNativeMocks';
import { advanceTimers } from './renderApp';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const { mmkv, notifee } = installNativeMocks();

beforeAll(() => {
  AppState.currentState = 'active';
  jest.requireActual('../index');
});

beforeEach(() => {
  mmkv.files.forEach((entries) => entries.clear());
  notifee.status = 'notDetermined';
});

async function launchApp() {
  const [, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  render(<Root />);
  await advanceTimers();
}

async function completeOnboarding() {
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.press(screen.getByRole('button', { name: 'Turn on reminders' }));
  await advanceTimers();
}

test('registers the component name that the native projects start', () => {
  expect(registerComponent.mock.calls).toEqual([['Sentei', expect.any(Function)]]);
});

test('a first launch leads through onboarding to Home', async () => {
  await launchApp();

  await completeOnboarding();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('onboarding requests the notification permission through notifee', async () => {
  await launchApp();

  await completeOnboarding();

  expect(notifee.status).toBe('authorized');
});

test('a second launch reads MMKV and opens on Home', async () => {
  await launchApp();
  await completeOnboarding();
  screen.unmount();

  await launchApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
