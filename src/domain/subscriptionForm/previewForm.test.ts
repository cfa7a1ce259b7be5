import { buildSubscriptionRecord } from '../../../test/builders';
import { FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import type { FormEnvironment, FormValues } from './formSchema';
import { getManualValues, getRecordValues } from './formValues';
import { previewForm } from './previewForm';

const OTHER_TOTAL_YEN = 5000;
const ENVIRONMENT: FormEnvironment = {
  catalog: FIXTURE_CATALOG,
  language: 'en',
  today: '2027-02-10',
  record: null,
};

function previewValues(overrides: Partial<FormValues>) {
  return previewForm({ ...getManualValues(''), ...overrides }, OTHER_TOTAL_YEN, ENVIRONMENT);
}

function previewRecord(overrides: Partial<SubscriptionRecord>, today = ENVIRONMENT.today) {
  const record = buildSubscriptionRecord(overrides);
  const environment = { ...ENVIRONMENT, record, today };
  return previewForm(getRecordValues(record, environment), OTHER_TOTAL_YEN, environment);
}

test('has no total while the price is invalid', () => {
  expect(previewValues({ price: 'abc' }).totalYen).toBeNull();
});

test('counts a trial at its paid price', () => {
  expect(previewValues({ price: '800', trialEndDate: '2027-02-20' })).toMatchObject({
    isTrial: true,
    totalYen: 5800,
  });
});

test('keeps charge day 31 in February', () => {
  expect(previewValues({ planId: 'streamly-basic', chargeDay: 31 })).toMatchObject({
    chargeDay: 31,
    nextChargeDate: '2027-02-28',
  });
});

test('ignores the charge day of a yearly plan', () => {
  const preview = previewValues({ planId: 'streamly-yearly', chargeDay: 3 });

  expect(preview.nextChargeDate).toBe('2027-02-10');
});

test('reports the clamped charge day of a Google Play subscription', () => {
  const preview = previewRecord(
    { route: 'appstore', billingProvider: 'google', billingAnchorDate: '2027-01-31' },
    '2027-03-10',
  );

  expect(preview.chargeDay).toBe(28);
});

test('has no charge and no cost for a cancelled subscription', () => {
  expect(previewRecord({ cancelDate: '2027-02-01' })).toMatchObject({
    nextChargeDate: null,
    totalYen: OTHER_TOTAL_YEN,
  });
});
