import { screen } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../dev/fakes/fakeLinks';
import packageManifest from '../../package.json';
import { FIXTURE_CATALOG_FILE } from '../fixtureCatalog';
import { advanceTimers, renderApp } from '../renderApp';

async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);

  async function pressControl(role: string, name: string | RegExp) {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers();
  }

  await pressControl('tab', 'Settings');
  return { ...app, pressControl };
}

test('the status persists after a relaunch', async () => {
  const { pressControl, relaunchApp } = await renderSettings();

  await pressControl('radio', 'Student');
  await relaunchApp();
  await pressControl('tab', 'Settings');

  expect(screen.getByRole('radio', { name: 'Student' })).toBeChecked();
});

test('the language applies at once', async () => {
  const { pressControl } = await renderSettings();

  await pressControl('button', /^Language/);
  await pressControl('radio', '日本語');

  expect(screen.getByRole('button', { name: '言語, 日本語' })).toBeVisible();
});

test('the language persists after a relaunch', async () => {
  const { pressControl, relaunchApp } = await renderSettings();

  await pressControl('button', /^Language/);
  await pressControl('radio', '日本語');
  await relaunchApp();

  expect(screen.getByRole('tab', { name: '設定' })).toBeVisible();
});

test('the colour scheme persists after a relaunch', async () => {
  const { pressControl, closeApp, launchApp, services } = await renderSettings();
  await pressControl('button', /^Colour scheme/);
  await pressControl('radio', 'Dark');

  closeApp();
  services.appearance.setColorScheme('system');
  await launchApp();

  expect(services.appearance.getColorScheme()).toBe('dark');
});

test.each([
  [/^Usage questions/, 'usage'],
  [/^Trial endings/, 'trial'],
  [/^Cancellation reminders/, 'cancelReminder'],
  [/^Price rises/, 'priceRise'],
])('the toggle %s turns off only notify.%s', async (name, setting) => {
  const app = await renderSettings({ data: { settings: { plus: true } } });
  const { notify } = app.readStoredData().settings;

  await app.pressControl('switch', name);

  expect(app.readStoredData().settings.notify).toEqual({ ...notify, [setting]: false });
});

test.each(['Cancellation reminders', 'Price rises', 'Icon and colour'])(
  '%s has the Plus tag for a free user',
  async (title) => {
    await renderSettings();

    expect(screen.getByRole('button', { name: `${title}, Plus` })).toBeVisible();
  },
);

test('the Plus card shows ownership', async () => {
  await renderSettings({ data: { settings: { plus: true } } });

  expect(screen.getByRole('button', { name: /^Sentei Plus, Yours for good/ })).toBeVisible();
});

test('the permission notice disappears once the permission is granted', async () => {
  const { pressControl } = await renderSettings({
    deviceState: { notificationPermission: 'notDetermined' },
  });

  await pressControl('button', /^Notifications are off/);

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the permission notice opens the system settings after a denial', async () => {
  const { pressControl, services } = await renderSettings({
    deviceState: { notificationPermission: 'denied' },
  });

  await pressControl('button', /^Notifications are off/);

  expect(services.links.getOpenedUrls()).toEqual([SYSTEM_SETTINGS_URL]);
});

describe('About', () => {
  async function renderAbout() {
    const app = await renderSettings();
    await app.pressControl('button', /^About Sentei/);
    return app;
  }

  test('shows the app and catalog versions', async () => {
    await renderAbout();

    expect(screen.getByText(`Sentei ${packageManifest.version}`)).toBeVisible();
    expect(
      screen.getByText(`Catalogue version ${FIXTURE_CATALOG_FILE.catalogVersion}`, {
        exact: false,
      }),
    ).toBeVisible();
  });

  test('shows the trademark notice', async () => {
    await renderAbout();

    expect(screen.getByText(/^Service names and logos belong to their owners/)).toBeVisible();
  });

  test('links to the licence of the adapted logos', async () => {
    const { pressControl, services } = await renderAbout();

    await pressControl('link', /^CC BY-SA 4.0/);

    expect(services.links.getOpenedUrls()).toEqual([
      'https://creativecommons.org/licenses/by-sa/4.0/',
    ]);
  });

  test('reports a link that cannot be opened', async () => {
    const { pressControl, services } = await renderAbout();
    services.links.setFailing(true);

    await pressControl('link', /^Simple Icons/);

    expect(screen.getByText('The link couldn’t be opened on this phone')).toBeOnTheScreen();
  });
});
