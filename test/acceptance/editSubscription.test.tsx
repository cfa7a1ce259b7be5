import { screen } from '@testing-library/react-native';

import type { SubscriptionRecord } from '../../src/domain/subscriptions/subscriptionSchema';
import { buildSubscriptionRecord } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { enterText, pickDate, pressButton, selectOption, toggleTrial } from '../formActions';
import { renderApp } from '../renderApp';

async function renderDetail(record: SubscriptionRecord, now?: string) {
  const app = await renderApp({ data: { subscriptions: [record] }, now });
  await pressButton(app.user, new RegExp(`^${record.savedName},`));
  return app;
}

async function renderEdit(record: SubscriptionRecord, now?: string) {
  const { user, readStoredData } = await renderDetail(record, now);
  await pressButton(user, 'Edit');
  return {
    user,
    saveRecord: async () => {
      await pressButton(user, 'Save');
      return readStoredData().subscriptions[0];
    },
  };
}

test('returns to the detail screen with the saved values', async () => {
  const { user, saveRecord } = await renderEdit(buildSubscriptionRecord());
  await enterText(user, 'Name', 'Pool');

  await saveRecord();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.getByText('Pool')).toBeOnTheScreen();
});

test('replaces the old price in the previewed total', async () => {
  const { user } = await renderEdit(buildSubscriptionRecord({ priceYen: 1000 }));

  await enterText(user, 'Price', '700');

  expect(screen.getByText('New total ¥700')).toBeOnTheScreen();
});

test('focuses the URL field when opened for a missing cancellation page', async () => {
  const { user } = await renderDetail(buildSubscriptionRecord());
  await pressButton(user, 'Open cancellation page');

  await pressButton(user, 'Add a link');

  expect(screen.getByLabelText('Cancellation page (optional)')).toHaveProp('autoFocus', true);
});

describe('a catalog subscription', () => {
  test('takes the listed price of a new plan', async () => {
    const record = buildRecordForPlan('streamly-basic', { priceYen: 400 });
    const { user, saveRecord } = await renderEdit(record);

    await selectOption(user, /^Premium,/);

    expect(await saveRecord()).toMatchObject({ planId: 'streamly-premium', priceYen: 2000 });
  });

  test('keeps its own price when another field changes', async () => {
    const record = buildRecordForPlan('streamly-basic', { priceYen: 400 });
    const { user, saveRecord } = await renderEdit(record);

    await selectOption(user, 'Other');

    expect(await saveRecord()).toEqual({ ...record, route: 'other' });
  });

  test('returns to the listed price', async () => {
    const record = buildRecordForPlan('streamly-basic', { priceYen: 400 });
    const { user, saveRecord } = await renderEdit(record);

    await pressButton(user, 'Use the listed price');

    expect(await saveRecord()).toMatchObject({ priceYen: 800 });
  });

  test('is edited as a manual one after its plan left the catalog', async () => {
    const record = buildRecordForPlan('streamly-basic', { planId: 'removed-plan' });
    const { user, saveRecord } = await renderEdit(record);

    await enterText(user, 'Name', 'Streamly Lite');

    expect(await saveRecord()).toMatchObject({ customName: 'Streamly Lite', priceYen: 800 });
  });
});

describe('the billing anchor', () => {
  const record = buildSubscriptionRecord({ billingAnchorDate: '2026-12-31' });

  test('is unchanged by an edit of another field', async () => {
    const { user, saveRecord } = await renderEdit(record, '2027-02-10T10:00');

    await enterText(user, 'Price', '1100');

    expect(await saveRecord()).toEqual({ ...record, priceYen: 1100 });
  });

  test('is unchanged when the displayed date is picked again', async () => {
    const { user, saveRecord } = await renderEdit(record, '2027-02-10T10:00');

    await pickDate(user, 'Next charge', '2027-02-28');

    expect(await saveRecord()).toEqual(record);
  });

  test('moves to a newly picked date', async () => {
    const { user, saveRecord } = await renderEdit(record, '2027-02-10T10:00');

    await pickDate(user, 'Next charge', '2027-02-15');

    expect(await saveRecord()).toMatchObject({ billingAnchorDate: '2027-02-15' });
  });
});

describe('a trial', () => {
  test('that has ended is preserved and does not block saving', async () => {
    const record = buildSubscriptionRecord({ trialEndDate: '2026-12-20' });
    const { user, saveRecord } = await renderEdit(record);

    await enterText(user, 'Price', '1100');

    expect(await saveRecord()).toEqual({ ...record, priceYen: 1100 });
  });

  test('that is running keeps its end date when switched off and on', async () => {
    const record = buildSubscriptionRecord({
      trialEndDate: '2027-01-25',
      billingAnchorDate: '2027-01-25',
    });
    const { user, saveRecord } = await renderEdit(record);

    await toggleTrial(user);
    await toggleTrial(user);

    expect(await saveRecord()).toEqual(record);
  });

  test('that is running can be removed', async () => {
    const record = buildSubscriptionRecord({
      trialEndDate: '2027-01-25',
      billingAnchorDate: '2027-01-25',
    });
    const { user, saveRecord } = await renderEdit(record);

    await toggleTrial(user);

    expect(await saveRecord()).toEqual({ ...record, trialEndDate: null });
  });
});
