import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { App } from '../../src/App';
import { pressControl, pressSetting, reopenApp } from '../appActions';
import {
  lockApp,
  LOCKED_DATA,
  queryLockScreen,
  querySettingsTab,
  renderWithLock,
  unlockApp,
} from '../lockActions';
import { actOnDevice, advanceTimers, createTestServices, renderApp } from '../renderApp';

afterEach(() => jest.restoreAllMocks());

describe('locking', () => {
  test('the first render of a launch is locked', async () => {
    render(<App services={createTestServices({ data: LOCKED_DATA })} />);

    expect(queryLockScreen()).toBeVisible();
    expect(querySettingsTab()).not.toBeOnTheScreen();
    await advanceTimers();
  });

  test('reopening the app shows the lock screen while the prompt is open', async () => {
    const app = await renderWithLock();
    app.services.systemUi.hold();

    await reopenApp(app);

    expect(queryLockScreen()).toBeVisible();
  });

  test('inactive does not lock', async () => {
    const { services } = await renderWithLock();

    await actOnDevice(() => services.appState.setState('inactive'));

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('background does not lock while the lock is off', async () => {
    const app = await renderApp();

    await app.enterBackground();

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('locking dismisses the keyboard', async () => {
    const app = await renderWithLock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await app.enterBackground();

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('unlocking', () => {
  test('a failed biometric keeps the content hidden', async () => {
    const app = await renderWithLock();

    await lockApp(app);

    expect(screen.getByText(/We couldn’t confirm it’s you/)).toBeVisible();
    expect(querySettingsTab()).not.toBeOnTheScreen();
  });

  test('a cancelled prompt leaves the app locked with an Unlock button', async () => {
    await renderWithLock({ authenticationOutcome: 'cancelled' });

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
    expect(querySettingsTab()).not.toBeOnTheScreen();
  });

  test('a successful retry shows the content', async () => {
    const app = await renderWithLock({ authenticationOutcome: 'failed' });

    await unlockApp(app);

    expect(queryLockScreen()).not.toBeOnTheScreen();
    expect(querySettingsTab()).toBeVisible();
  });

  test.each([
    ['inactive', 'authenticated'],
    ['inactive', 'failed'],
    ['background', 'authenticated'],
    ['background', 'cancelled'],
  ] as const)(
    'a prompt that reports %s and ends %s is shown once',
    async (systemUiAppState, authenticationOutcome) => {
      const { services } = await renderWithLock({ systemUiAppState, authenticationOutcome });

      expect(services.authentication.getPromptCount()).toBe(1);
    },
  );

  test('a launch in the background prompts only once the app is active', async () => {
    const services = createTestServices({
      data: LOCKED_DATA,
      deviceState: { appState: 'background' },
    });
    const authenticate = jest.spyOn(services.authentication, 'authenticate');
    render(<App services={services} />);
    await advanceTimers();
    expect(authenticate).not.toHaveBeenCalled();

    await actOnDevice(() => services.appState.setState('active'));

    expect(authenticate).toHaveBeenCalledTimes(1);
  });
});

describe('content beneath the lock screen', () => {
  async function renderManualEntry() {
    const app = await renderWithLock();
    await pressControl(app, 'button', 'Add a subscription');
    await pressControl(app, 'button', /^Not listed/);
    return app;
  }

  test('a half-filled form keeps its values', async () => {
    const app = await renderManualEntry();
    await app.user.type(screen.getByLabelText('Name'), 'Climbing gym');

    await lockApp(app);
    await unlockApp(app);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Climbing gym');
  });

  test('an open date picker is unmounted', async () => {
    const app = await renderManualEntry();
    await pressControl(app, 'button', /^Next charge/);
    expect(screen.getByLabelText('Next month')).toBeOnTheScreen();

    await lockApp(app);

    expect(
      screen.queryByLabelText('Next month', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('an open sheet is hidden', async () => {
    const app = await renderWithLock();
    await pressSetting(app, 'button', /^Language/);

    await lockApp(app);

    expect(screen.queryByRole('radio', { name: 'English' })).not.toBeOnTheScreen();
  });

  test('Android Back is consumed and does not unlock', async () => {
    const { services } = await renderWithLock({ authenticationOutcome: 'failed' });

    expect(await act(async () => services.backButton.press())).toBe(true);
    expect(queryLockScreen()).toBeVisible();
  });

  test('Android Back does not close an open sheet', async () => {
    const app = await renderWithLock();
    await pressSetting(app, 'button', /^Language/);
    await lockApp(app);

    await app.pressBack();
    await unlockApp(app);

    expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
  });

  test('a toast is announced only after unlocking', async () => {
    const app = await renderWithLock({ systemUiAppState: 'background' });
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    app.services.authentication.setOutcome('failed');
    app.services.systemUi.hold();
    await pressSetting(app, 'switch', /^Lock with/);
    await actOnDevice(() => app.services.clock.advanceMs(61_000));
    await app.enterForeground();

    await actOnDevice(app.services.systemUi.release);
    expect(announce).not.toHaveBeenCalledWith(expect.stringMatching(/lock hasn’t changed/));

    await unlockApp(app);
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/lock hasn’t changed/));
  });
});

describe('the permission prompt on Android', () => {
  async function openPermissionPrompt() {
    const app = await renderWithLock({
      systemUiAppState: 'background',
      notificationPermission: 'notDetermined',
    });
    app.services.authentication.setOutcome('failed');
    app.services.systemUi.hold();
    await pressSetting(app, 'button', /^Notifications are off/);
    return app;
  }

  test('does not lock the app', async () => {
    const { services } = await openPermissionPrompt();

    await actOnDevice(services.systemUi.release);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test.each([
    ['over a minute passes', 61_000],
    ['the clock is set back', -3_600_000],
  ])('locks the app if %s', async (_case, durationMs) => {
    const { services } = await openPermissionPrompt();

    await actOnDevice(() => services.clock.advanceMs(durationMs));
    await actOnDevice(services.systemUi.release);

    expect(queryLockScreen()).toBeVisible();
  });
});

describe('a device without a passcode', () => {
  test('turns the lock off and says so', async () => {
    const app = await renderWithLock({ authenticationMethod: 'none' });

    expect(screen.getByRole('heading', { name: 'The lock is now off' })).toBeOnTheScreen();
    expect(app.readStoredData().settings.lockEnabled).toBe(false);
  });

  test('is unlocked even if the setting cannot be saved', async () => {
    const app = await renderWithLock();
    await app.enterBackground();
    app.services.device.setState({ authenticationMethod: 'none', isStorageFailing: true });

    await app.enterForeground();

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('is not assumed when the method query rejects', async () => {
    const app = await renderWithLock({
      authenticationMethod: 'queryError',
      authenticationOutcome: 'failed',
    });

    expect(queryLockScreen()).toBeVisible();
    expect(app.readStoredData().settings.lockEnabled).toBe(true);
  });
});
