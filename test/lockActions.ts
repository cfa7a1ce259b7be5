import { screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import type { DeviceState } from '../dev/fakes/fakeDevice';
import { advanceTimers, renderApp } from './renderApp';

export const LOCKED_DATA = { settings: { lockEnabled: true } };

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function renderWithLock(deviceState: Partial<DeviceState> = {}) {
  return renderApp({ data: LOCKED_DATA, deviceState });
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Sentei is locked' });
}

export function querySettingsTab() {
  return screen.queryByRole('tab', { name: 'Settings' });
}

export async function pressControl({ user }: RenderedApp, role: Role, name: string | RegExp) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function pressSetting(app: RenderedApp, role: Role, name: RegExp) {
  await pressControl(app, 'tab', 'Settings');
  await pressControl(app, role, name);
}

/** Leaves the app and returns to a failed prompt. */
export async function lockApp(app: RenderedApp) {
  app.services.authentication.setOutcome('failed');
  await app.enterBackground();
  await app.enterForeground();
}

export async function unlockApp(app: RenderedApp) {
  app.services.authentication.setOutcome('authenticated');
  await pressControl(app, 'button', 'Try again');
}
