import { screen } from '@testing-library/react-native';

import { advanceTimers, renderApp } from '../renderApp';

type ControlName = string | RegExp;

/** Launches the app with steps that press a control and wait until the app has settled. */
export async function renderAppWithSteps(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);

  async function pressControl(role: string, name: ControlName): Promise<void> {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers();
  }

  return {
    ...app,
    pressControl,
    pressButton: (name: ControlName) => pressControl('button', name),
    openTab: (name: string) => pressControl('tab', new RegExp(`^${name}`)),
    tickSuggestion: (name: ControlName) => pressControl('checkbox', name),
  };
}

export async function renderReviewTab(options: Parameters<typeof renderApp>[0]) {
  const app = await renderAppWithSteps(options);
  await app.openTab('Review');
  return app;
}
