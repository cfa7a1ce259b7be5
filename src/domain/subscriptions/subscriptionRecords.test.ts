import { buildSubscriptionInput, buildSubscriptionRecord } from '../../../test/builders';
import { buildRecordForPlan, getFixtureProduct } from '../../../test/fixtureCatalog';
import type { SubscriptionInput } from './subscriptionInput';
import { createSubscriptionRecord, editSubscriptionRecord } from './subscriptionRecords';
import type { SubscriptionRecord } from './subscriptionSchema';

const TIME = { today: '2027-02-11', now: '2027-02-11T01:00:00.000Z' };

function buildCatalogProduct(planId: string) {
  return { kind: 'catalog', ...getFixtureProduct(planId), language: 'ja' } as const;
}

function createRecord(input: Partial<SubscriptionInput>) {
  return createSubscriptionRecord(buildSubscriptionInput(input), 'id', TIME);
}

function editRecord(record: SubscriptionRecord, input: Partial<SubscriptionInput>) {
  return editSubscriptionRecord(record, buildSubscriptionInput(input), TIME);
}

describe('createSubscriptionRecord', () => {
  test("saves a catalog plan's names in the given language", () => {
    expect(createRecord({ product: buildCatalogProduct('streamly-basic') })).toMatchObject({
      serviceId: 'streamly',
      planId: 'streamly-basic',
      customName: null,
      savedName: 'ストリームリー',
      savedPlanName: 'ベーシック',
    });
  });

  test('keeps the official price beside a typed price', () => {
    const record = createRecord({ product: buildCatalogProduct('streamly-basic'), priceYen: 950 });

    expect(record).toMatchObject({ priceYen: 950, catalogPriceYen: 800 });
  });

  test('drops a billing provider that does not bill through the route', () => {
    expect(createRecord({ route: 'web', billingProvider: 'google' }).billingProvider).toBeNull();
  });

  test.each([
    ['a picked date', { charge: { date: '2027-08-01' } }, '2027-08-01'],
    ['the latest date with a picked day', { charge: { day: 31 } }, '2027-01-31'],
    ["a trial's end", { charge: { day: 5 }, trialEndDate: '2027-02-25' }, '2027-02-25'],
    [
      "a picked date after a trial's end",
      { charge: { date: '2027-03-01' }, trialEndDate: '2027-02-25' },
      '2027-03-01',
    ],
  ])('anchors on %s', (_, input, expected) => {
    expect(createRecord(input).billingAnchorDate).toBe(expected);
  });
});

describe('editSubscriptionRecord', () => {
  const record = buildSubscriptionRecord({ billingAnchorDate: '2026-12-31' });
  const trialRecord = buildSubscriptionRecord({
    billingAnchorDate: '2027-02-25',
    trialEndDate: '2027-02-25',
  });

  test('a new price changes no other field', () => {
    expect(editRecord(record, { priceYen: 1100 })).toEqual({ ...record, priceYen: 1100 });
  });

  test('a new cycle anchors on the next charge', () => {
    const product = { kind: 'manual', name: 'Gym', category: 'other', cycle: 'year' } as const;

    expect(editRecord(record, { product }).billingAnchorDate).toBe('2027-02-28');
  });

  test('a new charge day moves the anchor', () => {
    expect(editRecord(record, { charge: { day: 5 } }).billingAnchorDate).toBe('2027-02-05');
  });

  test('a new trial postpones the first charge to its end', () => {
    expect(editRecord(record, { trialEndDate: '2027-03-15' }).billingAnchorDate).toBe('2027-03-15');
  });

  test('a shortened trial moves the first charge with it', () => {
    const edited = editRecord(trialRecord, { trialEndDate: '2027-02-18' });

    expect(edited.billingAnchorDate).toBe('2027-02-18');
  });

  test('a new trial end date clears the earlier choice to continue', () => {
    const continued = { ...trialRecord, isTrialContinued: true };

    expect(editRecord(continued, { trialEndDate: '2027-03-25' }).isTrialContinued).toBe(false);
  });

  test.each([
    ['streamly-basic', TIME.now],
    ['streamly-standard', null],
  ])('saving a Standard subscription with %s sets planChangedAt to %s', (planId, expected) => {
    const edited = editRecord(buildRecordForPlan('streamly-standard'), {
      product: buildCatalogProduct(planId),
    });

    expect(edited.planChangedAt).toBe(expected);
  });
});
