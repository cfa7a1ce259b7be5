import { openTab, pressControl } from './appActions';
import { renderApp, type RenderedApp } from './renderApp';

export async function renderReviewTab(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab(app, 'Review');
  return app;
}

export function toggleSuggestion(app: RenderedApp, name: RegExp) {
  return pressControl(app, 'checkbox', name);
}
