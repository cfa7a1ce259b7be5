import { screen } from '@testing-library/react-native';

import { pressControl } from './lockActions';
import type { renderApp } from './renderApp';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function queryAdBanner() {
  return screen.queryByRole('button', { name: /^Ad,/ });
}

export function pressAdBanner(app: RenderedApp) {
  return pressControl(app, 'button', /^Ad,/);
}

export function pressBuy(app: RenderedApp) {
  return pressControl(app, 'button', 'Buy for ¥480');
}

export async function reopenApp(app: RenderedApp) {
  await app.enterBackground();
  await app.enterForeground();
}
