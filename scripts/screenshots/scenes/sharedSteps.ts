import { controlDevice, pressControl, waitForText } from '../steps';

export const NEW_INSTALL = { scenario: undefined };
export const PLUS = { plus: true };

/** Home's rows, each by its name in the `sample` scenario or in the `extreme` scenario. */
export const ROWS = {
  catalogPlan: /^(Netflix|Nintendo Switch Online), ¥/,
  manual: /^(Local gym|近所のジム|東京都心[^,]*), ¥/,
  trial: /^(Audible|International[^,]*), ¥/,
  cancelling: /^(Kindle|プレミアム)[^,]*, ¥/,
  cancelled: /^(DAZN|超高級[^,]*), ¥/,
};

export const completeOnboarding = [
  pressControl('common.continue'),
  pressControl('onboarding.allowNotifications'),
  waitForText('home.emptyTitle'),
];

export const openSettings = pressControl('app.tabs.Settings');

export const expandCancelled = pressControl(/^(Cancelled|解約済み) \d+$/);

export const denyNotifications = controlDevice((fakes) => {
  fakes.appState.setState('background');
  fakes.notifications.setPermission('denied');
  fakes.appState.setState('active');
});
