import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MAX_SUBSCRIPTION_COUNT } from '../../src/domain/subscriptions/subscriptionSchema';
import { buildSubscriptionRecord } from '../builders';
import { buildRecordForPlan, FIXTURE_CATALOG_FILE } from '../fixtureCatalog';
import {
  enterText,
  openAddPlan,
  pickDate,
  pressButton,
  selectOption,
  toggleTrial,
} from '../formActions';
import { advanceTimers, renderApp } from '../renderApp';

async function renderAddPlan(serviceName: string, options = {}) {
  const app = await renderApp(options);
  await openAddPlan(app.user, serviceName);
  return {
    ...app,
    saveRecord: async () => {
      await pressButton(app.user, 'Save');
      return app.readStoredData().subscriptions.at(-1);
    },
  };
}

describe('saving', () => {
  test('adds a monthly plan with its charge day in five taps from Home', async () => {
    const { user, readStoredData } = await renderApp();

    await pressButton(user, 'Add a subscription');
    await pressButton(user, 'Streamly');
    await selectOption(user, /^Premium,/);
    await selectOption(user, 'Day 25');
    await pressButton(user, 'Save');

    expect(readStoredData().subscriptions).toMatchObject([
      { planId: 'streamly-premium', priceYen: 2000, billingAnchorDate: '2026-12-25' },
    ]);
  });

  test('totals a monthly plan and a twelfth of a yearly plan', async () => {
    const { user, saveRecord } = await renderAddPlan('Streamly');
    await selectOption(user, /^Standard,/);
    await saveRecord();
    expect(screen.getByLabelText('Monthly total, ¥1,200')).toBeOnTheScreen();

    await openAddPlan(user, 'Streamly');
    await selectOption(user, /^Standard Yearly,/);
    await saveRecord();

    expect(screen.getByLabelText('Monthly total, ¥2,200')).toBeOnTheScreen();
  });

  test('confirms with a toast and a haptic', async () => {
    const { services, saveRecord } = await renderAddPlan('Streamly');

    await saveRecord();

    expect(screen.getByText('Streamly added')).toBeOnTheScreen();
    expect(services.haptics.getImpactCount()).toBe(1);
  });

  test('saves once on a double tap', async () => {
    const { readStoredData } = await renderAddPlan('Streamly');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect(readStoredData().subscriptions).toHaveLength(1);
  });

  test('keeps the form open after a failed write', async () => {
    const { services, saveRecord } = await renderAddPlan('Streamly');
    services.storage.setFailing(true);

    await saveRecord();

    expect(screen.getByText('Charge day', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(
      screen.queryByText('Streamly added', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('explains the subscription limit', async () => {
    const subscriptions = Array.from({ length: MAX_SUBSCRIPTION_COUNT }, () =>
      buildSubscriptionRecord({ cancelDate: '2027-01-01', isCancellationConfirmed: true }),
    );
    const { saveRecord } = await renderAddPlan('Streamly', { data: { subscriptions } });

    await saveRecord();

    expect(screen.getByText(/up to 2,000 subscriptions/)).toBeOnTheScreen();
  });
});

describe('plans', () => {
  test.each([
    ['Streamly', 'Standard Yearly, ¥12,000 a year, About ¥1,000 a month'],
    ['Tunebox', 'Family, ¥1,680 a month, Up to 6 people'],
  ])('describes a plan of %s as "%s"', async (serviceName, name) => {
    await renderAddPlan(serviceName);

    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  test('shows the price source month and the price note', async () => {
    const priceNote = { en: 'Costs more in the app.', ja: 'アプリ内では割高です。' };
    const services = FIXTURE_CATALOG_FILE.services.map((service) => ({ ...service, priceNote }));
    await renderAddPlan('Streamly', { catalog: { ...FIXTURE_CATALOG_FILE, services } });

    expect(screen.getByText('Price as of December 2026. Costs more in the app.')).toBeOnTheScreen();
  });

  test('mentions an existing subscription to the service', async () => {
    const subscriptions = [buildRecordForPlan('streamly-basic')];
    await renderAddPlan('Streamly', { data: { subscriptions } });

    expect(screen.getByText('You already have Streamly')).toBeOnTheScreen();
  });

  test('previews the next charge and the new total', async () => {
    const subscriptions = [buildSubscriptionRecord({ priceYen: 1000 })];
    const { user } = await renderAddPlan('Streamly', { data: { subscriptions } });

    await selectOption(user, 'Day 5');

    expect(screen.getByText('Next charge Feb 5')).toBeOnTheScreen();
    expect(screen.getByText('New total ¥1,800')).toBeOnTheScreen();
  });

  test('anchors a yearly plan on the picked date', async () => {
    const { user, saveRecord } = await renderAddPlan('Streamly');
    await selectOption(user, /^Standard Yearly,/);

    await pickDate(user, 'Next charge', '2027-01-28');

    expect(await saveRecord()).toMatchObject({ cycle: 'year', billingAnchorDate: '2027-01-28' });
  });
});

describe('own price', () => {
  test('keeps a typed price when the plan changes', async () => {
    const { user, saveRecord } = await renderAddPlan('Streamly');
    await pressButton(user, 'I pay a different price');
    await enterText(user, 'Your price', '1,450');

    await selectOption(user, /^Standard,/);

    expect(await saveRecord()).toMatchObject({ priceYen: 1450, catalogPriceYen: 1200 });
  });

  test('drops an invalid price when the listed price is restored', async () => {
    const { user, saveRecord } = await renderAddPlan('Streamly');
    await pressButton(user, 'I pay a different price');
    await enterText(user, 'Your price', 'abc');

    await pressButton(user, 'Use the listed price');

    expect(await saveRecord()).toMatchObject({ priceYen: 800 });
  });
});

describe('route', () => {
  test.each([
    ['ios', 'apple'],
    ['android', 'google'],
  ] as const)('defaults the store on %s to %s', async (platform, billingProvider) => {
    const { user, saveRecord } = await renderAddPlan('Streamly');
    const platformOverride = jest.replaceProperty(Platform, 'OS', platform);

    await selectOption(user, 'App store');
    platformOverride.restore();

    expect(await saveRecord()).toMatchObject({ route: 'appstore', billingProvider });
  });

  test('saves the selected carrier', async () => {
    const { user, saveRecord } = await renderAddPlan('Streamly');

    await selectOption(user, 'Carrier');
    await selectOption(user, 'SoftBank');

    expect(await saveRecord()).toMatchObject({ route: 'carrier', billingProvider: 'softbank' });
  });
});

describe('trial', () => {
  test('anchors the first charge on the trial end date', async () => {
    const { user, saveRecord } = await renderAddPlan('Streamly');

    await toggleTrial(user);
    await selectOption(user, 'In 2 weeks');

    expect(await saveRecord()).toMatchObject({
      trialEndDate: '2027-01-25',
      billingAnchorDate: '2027-01-25',
    });
  });

  test('accepts a later first charge', async () => {
    const { user, saveRecord } = await renderAddPlan('Streamly');
    await toggleTrial(user);

    await pickDate(user, 'First charge', '2027-01-20');

    expect(await saveRecord()).toMatchObject({
      trialEndDate: '2027-01-18',
      billingAnchorDate: '2027-01-20',
    });
  });

  test('rejects an end date that passed while the form was open', async () => {
    const { user, advanceDays, saveRecord } = await renderAddPlan('Streamly');
    await toggleTrial(user);
    await pickDate(user, 'Trial ends', '2027-01-11');
    await advanceDays(1);

    await saveRecord();

    expect(screen.getByRole('alert')).toHaveTextContent('Pick today or a later date');
  });
});
