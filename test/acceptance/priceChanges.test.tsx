import { screen } from '@testing-library/react-native';

import { openTab, pressButtons, pressControl, reopenApp } from '../appActions';
import { buildBackupText, pickBackup } from '../backupActions';
import { buildCatalogUpdate, buildRecordForPlan } from '../fixtureCatalog';
import { actOnDevice, createTestServices, renderApp } from '../renderApp';

const PLAN_ID = 'streamly-standard';
const PRICE_RISE = buildCatalogUpdate({ [PLAN_ID]: 1500 });
const RISE_TITLE = 'Streamly went up by ¥300';

function createDevice({ plus = true, catalog = PRICE_RISE, record = {} } = {}) {
  const services = createTestServices({
    data: { subscriptions: [buildRecordForPlan(PLAN_ID, record)], settings: { plus } },
  });
  services.catalogClient.publishCatalog(catalog);
  return services;
}

function renderAfterUpdate(options = {}) {
  return renderApp({ services: createDevice(options) });
}

function queryTotal(amount: string) {
  return screen.queryByLabelText(`Monthly total, ${amount}`);
}

describe('the catalog refresh', () => {
  test('makes one request a day', async () => {
    const app = await renderApp();

    await reopenApp(app);
    await app.relaunchApp();

    expect(app.services.catalogClient.getRequestCount()).toBe(1);
  });

  test.each([1, -400])('runs again when the clock has moved by %i days', async (dayCount) => {
    const app = await renderApp();

    await app.advanceDays(dayCount);
    await reopenApp(app);

    expect(app.services.catalogClient.getRequestCount()).toBe(2);
  });

  test('shows no message when storage is full', async () => {
    const app = await renderApp();
    await app.advanceDays(1);
    app.services.storage.setFailing(true);
    app.services.catalogClient.publishCatalog(PRICE_RISE);

    await reopenApp(app);

    expect(screen.queryByText(/^Couldn’t save/)).not.toBeOnTheScreen();
  });

  test('keeps the fetched catalog for an offline launch', async () => {
    const app = await renderAfterUpdate({ catalog: buildCatalogUpdate({ 'streamly-basic': 850 }) });
    app.services.catalogClient.publishCatalog(null);
    await app.relaunchApp();

    await pressControl(app, 'button', 'Add a subscription');
    await pressControl(app, 'button', /^Streamly/);

    expect(screen.getByRole('radio', { name: /^Basic.*¥850/ })).toBeOnTheScreen();
  });
});

describe('prices', () => {
  test('follow a fetched catalog', async () => {
    await renderAfterUpdate({ plus: false });

    expect(queryTotal('¥1,500')).toBeOnTheScreen();
  });

  test('follow a catalog that came with an app update', async () => {
    await renderApp({
      catalog: PRICE_RISE,
      data: { subscriptions: [buildRecordForPlan(PLAN_ID)], settings: { catalogVersion: 1 } },
    });

    expect(queryTotal('¥1,500')).toBeOnTheScreen();
  });

  test('stay as typed when they differed from the official price', async () => {
    await renderAfterUpdate({ record: { priceYen: 900 } });

    expect(queryTotal('¥900')).toBeOnTheScreen();
  });

  test('and names stay when the service leaves the catalog', async () => {
    const catalog = {
      ...PRICE_RISE,
      services: PRICE_RISE.services.filter(({ id }) => id !== 'streamly'),
      plans: PRICE_RISE.plans.filter(({ serviceId }) => serviceId !== 'streamly'),
    };

    await renderAfterUpdate({ catalog });

    expect(screen.getByRole('button', { name: /^Streamly, .*¥1,200/ })).toBeOnTheScreen();
  });
});

describe('a restored backup', () => {
  /** Restores a ¥1,200 subscription into an app whose catalog, at version 2, lists ¥1,500. */
  async function restoreBackup(catalogVersion: number) {
    const app = await renderApp({ catalog: PRICE_RISE });
    const subscriptions = [buildRecordForPlan(PLAN_ID)];
    await openTab(app, 'Settings');
    await pickBackup(app, buildBackupText({ subscriptions, settings: { catalogVersion } }));
    await pressButtons(app, 'Restore');
    return app.readStoredData();
  }

  test('from an older catalog takes the current prices', async () => {
    expect((await restoreBackup(1)).subscriptions).toMatchObject([{ priceYen: 1500 }]);
  });

  test('from a newer catalog keeps its prices', async () => {
    expect((await restoreBackup(3)).subscriptions).toMatchObject([{ priceYen: 1200 }]);
  });
});

describe('with Plus', () => {
  test('a rise gives a Home card and one alert', async () => {
    const { services } = await renderAfterUpdate();

    expect(screen.getByText(RISE_TITLE)).toBeVisible();
    expect(services.notifications.getDelivered()).toHaveLength(1);
  });

  test('"Delete all data" removes the displayed alert', async () => {
    const app = await renderAfterUpdate();
    await openTab(app, 'Settings');

    await pressButtons(app, 'Delete all data', 'Delete everything');

    expect(app.services.notifications.getDelivered()).toEqual([]);
  });

  test('a restore and its Undo do not repeat the alert', async () => {
    const app = await renderAfterUpdate();
    await openTab(app, 'Settings');
    await pickBackup(app, buildBackupText());

    await pressButtons(app, 'Replace and restore', 'Undo');

    expect(app.services.notifications.getDeliveryLog()).toHaveLength(1);
  });

  test('a fall is worded as a fall', async () => {
    await renderAfterUpdate({ catalog: buildCatalogUpdate({ [PLAN_ID]: 1100 }) });

    expect(screen.getByText('Streamly went down by ¥100')).toBeVisible();
  });

  test('a dismissed card stays hidden after a relaunch', async () => {
    const app = await renderAfterUpdate();

    await pressControl(app, 'button', `Dismiss, ${RISE_TITLE}`);
    await app.relaunchApp();

    expect(screen.queryByText(RISE_TITLE)).not.toBeOnTheScreen();
  });

  test('the card opens the price history', async () => {
    const app = await renderAfterUpdate();

    await pressControl(app, 'button', /^Streamly went up/);

    expect(screen.getByText('¥1,200 → ¥1,500')).toBeVisible();
  });
});

describe('without Plus', () => {
  test('a rise gives neither a card nor an alert', async () => {
    const { services } = await renderAfterUpdate({ plus: false });

    expect(screen.queryByText(RISE_TITLE)).not.toBeOnTheScreen();
    expect(services.notifications.getDelivered()).toEqual([]);
  });

  test('an earlier rise gives no card after the purchase', async () => {
    const { services } = await renderAfterUpdate({ plus: false });

    await actOnDevice(services.purchases.completePurchase);

    expect(screen.queryByText(RISE_TITLE)).not.toBeOnTheScreen();
  });

  test('the price history leads to the paywall', async () => {
    const app = await renderAfterUpdate({ plus: false });

    await pressControl(app, 'button', /^Streamly,/);
    await pressControl(app, 'button', /^Hear about it next time/);

    expect(screen.getByText(/^When the official price of your plan changes/)).toBeVisible();
  });
});
