import { screen } from '@testing-library/react-native';

import type { DeviceState } from '../dev/fakes/fakeDevice';
import { pressControl, reopenApp } from './appActions';
import { renderApp, type RenderedApp } from './renderApp';

export const LOCKED_DATA = { settings: { lockEnabled: true } };

export function renderWithLock(deviceState: Partial<DeviceState> = {}) {
  return renderApp({ data: LOCKED_DATA, deviceState });
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Sentei is locked' });
}

export function querySettingsTab() {
  return screen.queryByRole('tab', { name: 'Settings' });
}

/** Leaves the app and returns to a failed prompt. */
export async function lockApp(app: RenderedApp) {
  app.services.authentication.setOutcome('failed');
  await reopenApp(app);
}

export async function unlockApp(app: RenderedApp) {
  app.services.authentication.setOutcome('authenticated');
  await pressControl(app, 'button', 'Try again');
}
