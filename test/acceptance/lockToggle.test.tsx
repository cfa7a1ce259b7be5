import { screen } from '@testing-library/react-native';

import { openTab, pressSetting } from '../appActions';
import { queryLockScreen } from '../lockActions';
import { renderApp } from '../renderApp';

describe('the lock toggle', () => {
  test.each([true, false])('changes lockEnabled from %s after a success', async (lockEnabled) => {
    const app = await renderApp({ data: { settings: { lockEnabled } } });

    await pressSetting(app, 'switch', /^Lock with Face ID/);

    expect(app.readStoredData().settings.lockEnabled).toBe(!lockEnabled);
  });

  test.each([
    [true, 'failed'],
    [true, 'cancelled'],
    [false, 'failed'],
    [false, 'cancelled'],
  ] as const)('keeps lockEnabled %s after a %s prompt', async (lockEnabled, outcome) => {
    const app = await renderApp({ data: { settings: { lockEnabled } } });
    app.services.authentication.setOutcome(outcome);

    await pressSetting(app, 'switch', /^Lock with Face ID/);

    expect(app.readStoredData().settings.lockEnabled).toBe(lockEnabled);
  });

  test('does not lock the app when its prompt reports background', async () => {
    const app = await renderApp({ deviceState: { systemUiAppState: 'background' } });

    await pressSetting(app, 'switch', /^Lock with Face ID/);

    expect(queryLockScreen()).not.toBeOnTheScreen();
    expect(app.services.authentication.getPromptCount()).toBe(1);
  });

  test.each([true, false])('switches the privacy overlay from %s', async (lockEnabled) => {
    const app = await renderApp({ data: { settings: { lockEnabled } } });
    expect(app.services.privacyOverlay.isEnabled()).toBe(lockEnabled);

    await pressSetting(app, 'switch', /^Lock with Face ID/);

    expect(app.services.privacyOverlay.isEnabled()).toBe(!lockEnabled);
  });

  test.each([
    ['touchId', /^Lock with Touch ID/],
    ['biometrics', /^Lock with biometrics/],
    ['passcode', /^Lock with passcode/],
    ['queryError', /^App lock/],
  ] as const)('is named after the method %s', async (authenticationMethod, name) => {
    const app = await renderApp({ deviceState: { authenticationMethod } });

    await openTab(app, 'Settings');

    expect(screen.getByRole('switch', { name })).toBeEnabled();
  });

  test('is disabled with its reason without a passcode', async () => {
    const app = await renderApp({ deviceState: { authenticationMethod: 'none' } });

    await openTab(app, 'Settings');

    expect(screen.getByRole('switch', { name: /^App lock, Set a passcode/ })).toBeDisabled();
  });

  test('is enabled on return from setting a passcode', async () => {
    const app = await renderApp({ deviceState: { authenticationMethod: 'none' } });
    await openTab(app, 'Settings');

    await app.enterBackground();
    app.services.authentication.setMethod('passcode');
    await app.enterForeground();

    expect(screen.getByRole('switch', { name: /^Lock with passcode/ })).toBeEnabled();
  });
});
