import { screen } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../dev/fakes/fakeLinks';
import packageManifest from '../../package.json';
import { openTab, pressControl } from '../appActions';
import { FIXTURE_CATALOG_FILE } from '../fixtureCatalog';
import { renderApp } from '../renderApp';

async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);

  await openTab(app, 'Settings');
  return app;
}

test('the status persists after a relaunch', async () => {
  const app = await renderSettings();

  await pressControl(app, 'radio', 'Student');
  await app.relaunchApp();
  await openTab(app, 'Settings');

  expect(screen.getByRole('radio', { name: 'Student' })).toBeChecked();
});

test('the language applies at once', async () => {
  const app = await renderSettings();

  await pressControl(app, 'button', /^Language/);
  await pressControl(app, 'radio', '日本語');

  expect(screen.getByRole('button', { name: '言語, 日本語' })).toBeVisible();
});

test('the language persists after a relaunch', async () => {
  const app = await renderSettings();

  await pressControl(app, 'button', /^Language/);
  await pressControl(app, 'radio', '日本語');
  await app.relaunchApp();

  expect(screen.getByRole('tab', { name: '設定' })).toBeVisible();
});

test('the System language follows a change of the device language on foreground', async () => {
  const app = await renderSettings();
  await app.enterBackground();

  app.services.locale.setDeviceLanguage('ja');
  await app.enterForeground();

  expect(screen.getByRole('tab', { name: '設定' })).toBeVisible();
});

test('the colour scheme persists after a relaunch', async () => {
  const app = await renderSettings();
  await pressControl(app, 'button', /^Colour scheme/);
  await pressControl(app, 'radio', 'Dark');

  app.closeApp();
  app.services.appearance.setColorScheme('system');
  await app.launchApp();

  expect(app.services.appearance.getColorScheme()).toBe('dark');
});

test.each([
  [/^Usage questions/, 'usage'],
  [/^Trial endings/, 'trial'],
  [/^Cancellation reminders/, 'cancelReminder'],
  [/^Price rises/, 'priceRise'],
])('the toggle %s turns off only notify.%s', async (name, setting) => {
  const app = await renderSettings({ data: { settings: { plus: true } } });
  const { notify } = app.readStoredData().settings;

  await pressControl(app, 'switch', name);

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
  const app = await renderSettings({
    deviceState: { notificationPermission: 'notDetermined' },
  });

  await pressControl(app, 'button', /^Notifications are off/);

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('the permission notice opens the system settings after a denial', async () => {
  const app = await renderSettings({
    deviceState: { notificationPermission: 'denied' },
  });

  await pressControl(app, 'button', /^Notifications are off/);

  expect(app.services.links.getOpenedUrls()).toEqual([SYSTEM_SETTINGS_URL]);
});

describe('About', () => {
  async function renderAbout() {
    const app = await renderSettings();
    await pressControl(app, 'button', /^About Sentei/);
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
    const app = await renderAbout();

    await pressControl(app, 'link', /^CC BY-SA 4.0/);

    expect(app.services.links.getOpenedUrls()).toEqual([
      'https://creativecommons.org/licenses/by-sa/4.0/',
    ]);
  });

  test('reports a link that cannot be opened', async () => {
    const app = await renderAbout();
    app.services.links.setFailing(true);

    await pressControl(app, 'link', /^Simple Icons/);

    expect(screen.getByText('The link couldn’t be opened on this phone')).toBeOnTheScreen();
  });
});
