import { screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { pressButton } from './formActions';
import { advanceTimers, type RenderedApp } from './renderApp';

/** Presses the control and waits until the app has settled. */
export async function pressControl({ user }: RenderedApp, role: Role, name: string | RegExp) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/** Presses the buttons in order, and lets the app settle after each. */
export async function pressButtons(app: RenderedApp, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(app.user, name);
  }
}

/** Matches the tab with or without the badge count that follows `name` in its label. */
export function openTab(app: RenderedApp, name: string) {
  return pressControl(app, 'tab', new RegExp(`^${name}(,|$)`));
}

export async function pressSetting(app: RenderedApp, role: Role, name: RegExp) {
  await openTab(app, 'Settings');
  await pressControl(app, role, name);
}

/** Sends the app to the background and back to the foreground. */
export async function reopenApp(app: RenderedApp) {
  await app.enterBackground();
  await app.enterForeground();
}
