import { screen } from '@testing-library/react-native';

import { pressControl, pressSetting } from '../appActions';
import { pressBuy } from '../plusActions';
import { actOnDevice, createTestServices, renderApp } from '../renderApp';

async function renderAppearance(settings, { mayCloseAppOnChange = false } = {}) {
  const services = createTestServices({
    data: { settings },
    deviceState: { iconName: settings.iconName ?? 'violet' },
  });
  services.appIcon.mayCloseAppOnChange = mayCloseAppOnChange;
  const app = await renderApp({ services });
  await pressSetting(app, 'button', /^Icon and colour/);
  return app;
}

describe('without Plus', () => {
  test('a colour changes only the preview', async () => {
    const app = await renderAppearance({ plus: false });

    await pressControl(app, 'radio', 'Sakura colour');

    expect(screen.getByRole('img', { name: 'Preview of the app in Sakura' })).toBeVisible();
    expect(app.readStoredData().settings.themeColor).toBe('violet');
  });

  test('an icon opens the paywall', async () => {
    const app = await renderAppearance({ plus: false });

    await pressControl(app, 'radio', 'Ocean icon, Plus');

    expect(screen.getByText(/^Four more colours/)).toBeVisible();
  });

  test('the previewed colour applies after the purchase', async () => {
    const app = await renderAppearance({ plus: false });
    await pressControl(app, 'radio', 'Sakura colour');

    await pressControl(app, 'button', 'Unlock with Plus');
    await pressBuy(app);

    expect(screen.getByRole('radio', { name: 'Sakura colour' })).toBeChecked();
  });
});

describe('with Plus', () => {
  test('a colour is saved at once', async () => {
    const app = await renderAppearance({ plus: true });

    await pressControl(app, 'radio', 'Amber colour');

    expect(app.readStoredData().settings.themeColor).toBe('amber');
  });

  test('the icon is saved before it is switched', async () => {
    const app = await renderAppearance({ plus: true });
    const savedIconNames: string[] = [];
    jest.spyOn(app.services.appIcon, 'setIcon').mockImplementation(async () => {
      savedIconNames.push(app.readStoredData().settings.iconName);
    });

    await pressControl(app, 'radio', 'Ocean icon');

    expect(savedIconNames).toEqual(['ocean']);
  });

  test('a refused switch is reported and reverted', async () => {
    const app = await renderAppearance({ plus: true });
    app.services.appIcon.setFailing(true);

    await pressControl(app, 'radio', 'Ocean icon');

    expect(screen.getByText('The icon didn’t change')).toBeOnTheScreen();
    expect(app.readStoredData().settings.iconName).toBe('violet');
  });

  test('a switch that may close the app needs confirmation', async () => {
    const app = await renderAppearance({ plus: true }, { mayCloseAppOnChange: true });

    await pressControl(app, 'radio', 'Ocean icon');
    expect(app.services.appIcon.getIconName()).toBe('violet');
    await pressControl(app, 'button', 'Change icon');

    expect(app.services.appIcon.getIconName()).toBe('ocean');
  });
});

describe('after a refund', () => {
  const SETTINGS = { plus: true, themeColor: 'amber', iconName: 'ocean' };

  test('the default colour and icon apply', async () => {
    const { services } = await renderAppearance(SETTINGS);

    await actOnDevice(services.purchases.refund);

    expect(screen.getByRole('radio', { name: 'Violet colour' })).toBeChecked();
    expect(services.appIcon.getIconName()).toBe('violet');
  });

  test('a switch that may close the app waits for the background state', async () => {
    const app = await renderAppearance(SETTINGS, { mayCloseAppOnChange: true });

    await actOnDevice(app.services.purchases.refund);
    expect(app.services.appIcon.getIconName()).toBe('ocean');
    await app.enterBackground();

    expect(app.services.appIcon.getIconName()).toBe('violet');
  });
});

test('a device icon that differs from the setting is corrected at launch', async () => {
  const { services } = await renderApp({
    data: { settings: { plus: true } },
    deviceState: { iconName: 'sakura' },
  });

  expect(services.appIcon.getIconName()).toBe('violet');
});
