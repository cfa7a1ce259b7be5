import { buildSubscriptionRecord } from '../../../test/builders';
import { buildRecordForPlan } from '../../../test/fixtureCatalog';
import { calculateReviewResult } from './reviewResult';

const TODAY = '2027-01-11';

function buildAppliedChange({ id, priceYen, cycle }, isPlanSwitch = false) {
  return { subscriptionId: id, isPlanSwitch, previousPrice: { priceYen, cycle } };
}

/** A null entry of `cancelDates` is a skipped cancellation. */
function calculateCancellationResult(cancelDates, overrides = {}) {
  const previousRecords = cancelDates.map(() => buildSubscriptionRecord(overrides));
  const changes = previousRecords.map((record) => buildAppliedChange(record));
  const records = previousRecords.map((record, index) => ({
    ...record,
    cancelDate: cancelDates[index],
  }));
  return calculateReviewResult(changes, records, TODAY);
}

test('a skipped cancellation adds no saving', () => {
  expect(calculateCancellationResult([TODAY, null])).toMatchObject({
    previousTotalYen: 2000,
    monthlyTotalYen: 1000,
    savingYenYearly: 12000,
    futureTotal: null,
  });
});

test('futureTotal is the total on the last future cancelDate', () => {
  expect(calculateCancellationResult(['2027-02-01', '2027-01-19', null])).toMatchObject({
    monthlyTotalYen: 3000,
    futureTotal: { date: '2027-02-01', monthlyTotalYen: 1000 },
  });
});

test('a cancelled trial saves its paid price and lowers no total', () => {
  expect(calculateCancellationResult(['2027-01-19'], { trialEndDate: '2027-01-20' })).toMatchObject(
    {
      monthlyTotalYen: 0,
      savingYenYearly: 12000,
      futureTotal: null,
    },
  );
});

test('a switch to a yearly plan saves the difference of the real prices', () => {
  const record = buildRecordForPlan('streamly-standard');
  const changes = [buildAppliedChange(record, true)];
  const records = [{ ...record, priceYen: 11999, cycle: 'year' }];

  const result = calculateReviewResult(changes, records, TODAY);

  expect(result.savingYenYearly).toBe(2401);
});

test('a subscription deleted during the review is left out', () => {
  const record = buildSubscriptionRecord();
  const changes = [buildAppliedChange(record)];

  const result = calculateReviewResult(changes, [], TODAY);

  expect(result).toMatchObject({ cancelledRecords: [], savingYenYearly: 0 });
});
