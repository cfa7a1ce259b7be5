import { screen } from '@testing-library/react-native';

import { createBundledAdService } from '../../src/services/createBundledAdService';
import { pressControl, pressSetting, reopenApp } from '../appActions';
import { buildStoredData, buildSubscriptionRecord } from '../builders';
import { pressAdBanner, pressBuy, queryAdBanner } from '../plusActions';
import { actOnDevice, createTestServices, renderApp } from '../renderApp';

const PLUS_DATA = { settings: { plus: true } };

async function renderAfterPurchase() {
  const app = await renderApp();
  await pressAdBanner(app);
  await pressBuy(app);
  return app;
}

/** Relaunches as a new install whose onboarding is complete. */
async function reinstallApp({ closeApp, launchApp, services }) {
  closeApp();
  services.uninstallApp();
  services.storage.setString('data', JSON.stringify(buildStoredData()));
  await launchApp();
}

test('buying Plus removes the ad', async () => {
  await renderAfterPurchase();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(queryAdBanner()).not.toBeOnTheScreen();
});

test('buying Plus enables the icon picker', async () => {
  const app = await renderAfterPurchase();

  await pressSetting(app, 'button', /^Icon and colour/);
  await pressControl(app, 'radio', 'Ocean icon');

  expect(app.services.appIcon.getIconName()).toBe('ocean');
});

test('Restore activates Plus after a reinstall that launched offline', async () => {
  const app = await renderAfterPurchase();
  app.services.purchases.setConnection('unreachable');
  await reinstallApp(app);
  app.services.purchases.setConnection('online');

  await pressAdBanner(app);
  await pressControl(app, 'button', 'Restore purchase');

  expect(app.readStoredData().settings.plus).toBe(true);
});

test('a reinstall that launches online activates Plus without Restore', async () => {
  const app = await renderAfterPurchase();

  await reinstallApp(app);

  expect(app.readStoredData().settings.plus).toBe(true);
});

test('an out-of-app purchase activates Plus', async () => {
  const { services } = await renderApp();

  await actOnDevice(services.purchases.completePurchase);

  expect(queryAdBanner()).not.toBeOnTheScreen();
});

test.each(['unreachable', 'hanging'] as const)(
  'Plus is kept while the store is %s',
  async (storeConnection) => {
    const app = await renderApp({
      data: PLUS_DATA,
      deviceState: { storeConnection, plusOwnership: 'notOwned' },
    });

    expect(app.readStoredData().settings.plus).toBe(true);
  },
);

test('a refund event brings the ad back', async () => {
  const { services } = await renderApp({ data: PLUS_DATA });

  await actOnDevice(services.purchases.refund);

  expect(queryAdBanner()).toBeVisible();
});

test('a refund without an event is detected on foreground', async () => {
  const app = await renderApp({ data: PLUS_DATA });
  app.services.purchases.setOwned(false);

  await reopenApp(app);

  expect(queryAdBanner()).toBeVisible();
});

test('a refund cancels the pending cancellation reminder', async () => {
  const subscriptions = [buildSubscriptionRecord({ cancelDate: '2027-01-15' })];
  const { services } = await renderApp({ data: { ...PLUS_DATA, subscriptions } });
  expect(services.notifications.getPending()).toHaveLength(1);

  await actOnDevice(services.purchases.refund);

  expect(services.notifications.getPending()).toEqual([]);
});

test('a stale answer does not undo a purchase', async () => {
  const services = createTestServices();
  let resolveQuery;
  jest
    .spyOn(services.purchases, 'isPlus')
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  const app = await renderApp({ services });
  await pressAdBanner(app);
  await pressBuy(app);

  await actOnDevice(() => resolveQuery(false));

  expect(app.readStoredData().settings.plus).toBe(true);
});

test('an entitlement causes no write failure while storage is unreadable', async () => {
  const services = createTestServices({ data: PLUS_DATA });
  services.storage.corrupt('data');
  await renderApp({ services });

  await actOnDevice(services.purchases.completePurchase);

  expect(screen.queryByText(/^Couldn’t save/)).not.toBeOnTheScreen();
});

test('the bundled ad service changes the banner on the next day', async () => {
  const services = createTestServices({ now: '2027-01-12T10:00' });
  services.ads.getBanner = createBundledAdService(services.clock).getBanner;
  const app = await renderApp({ services });
  expect(screen.getByText('Fit your subscriptions to a budget')).toBeVisible();

  await app.advanceDays(1);

  expect(screen.getByText('Get an alert when a price goes up')).toBeVisible();
});

test('Home shows no ad when the ad service has no banner', async () => {
  const services = createTestServices();
  services.ads.setBanner(null);

  await renderApp({ services });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(queryAdBanner()).not.toBeOnTheScreen();
});
