import { screen } from '@testing-library/react-native';

import { pressControl } from './appActions';
import type { RenderedApp } from './renderApp';

export function queryAdBanner() {
  return screen.queryByRole('button', { name: /^Ad,/ });
}

export function pressAdBanner(app: RenderedApp) {
  return pressControl(app, 'button', /^Ad,/);
}

export function pressBuy(app: RenderedApp) {
  return pressControl(app, 'button', 'Buy for ¥480');
}
