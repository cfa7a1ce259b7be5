import { buildReviewEvent, buildSubscriptionRecord } from '../../../test/builders';
import type { ReviewEvent } from '../history/historySchema';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { listMonthCharges, sumCharges } from './monthCharges';

const TODAY = '2027-01-11';

function listCharges(
  overrides: Partial<SubscriptionRecord>[],
  month = '2027-01',
  reviewEvents: ReviewEvent[] = [],
) {
  const records = overrides.map((fields) => buildSubscriptionRecord(fields));
  return listMonthCharges({ records, reviewEvents, month, today: TODAY });
}

function listDates(...parameters: Parameters<typeof listCharges>) {
  return [...listCharges(...parameters).chargesByDate.keys()];
}

describe('charge dates', () => {
  test('a charge before today is past', () => {
    expect(listCharges([{ billingAnchorDate: '2026-12-10' }])).toMatchObject({
      pastCharges: [{ date: '2027-01-10' }],
      upcomingCharges: [],
    });
  });

  test("today's charge is upcoming", () => {
    expect(listCharges([{ billingAnchorDate: '2026-12-11' }])).toMatchObject({
      pastCharges: [],
      upcomingCharges: [{ date: TODAY }],
    });
  });

  test('a charge on the 31st is clamped to the end of February', () => {
    expect(listDates([{ billingAnchorDate: '2027-01-31' }], '2027-02')).toEqual(['2027-02-28']);
  });

  test('Google Play keeps the clamped day in March', () => {
    const record = { billingAnchorDate: '2027-01-31', billingProvider: 'google' } as const;

    expect(listDates([record], '2027-03')).toEqual(['2027-03-28']);
  });

  test.each([
    ['2027-01-20', []],
    ['2027-01-21', ['2027-01-20']],
  ])('with cancelDate %s, a charge on the 20th gives %j', (cancelDate, expectedDates) => {
    expect(listDates([{ cancelDate }])).toEqual(expectedDates);
  });

  test('charges are ordered by date, then by descending price', () => {
    const { upcomingCharges } = listCharges([
      { billingAnchorDate: '2027-01-25', priceYen: 900 },
      { billingAnchorDate: '2027-01-20', priceYen: 100 },
      { billingAnchorDate: '2027-01-20', priceYen: 500 },
    ]);

    expect(upcomingCharges.map(({ record }) => record.priceYen)).toEqual([500, 100, 900]);
  });
});

describe('a yearly plan', () => {
  const record = { cycle: 'year', priceYen: 5900, billingAnchorDate: '2026-03-15' } as const;

  test('is charged in full in its renewal month', () => {
    expect(sumCharges(listCharges([record], '2027-03').upcomingCharges)).toBe(5900);
  });

  test('has no charge in another month', () => {
    expect(listDates([record], '2027-02')).toEqual([]);
  });
});

describe('a trial', () => {
  const trial = { trialEndDate: '2027-02-05', billingAnchorDate: '2027-02-05' };

  test('has no charge before its end', () => {
    expect(listDates([trial])).toEqual([]);
  });

  test.each([
    ['2027-02', true],
    ['2027-03', false],
  ])('has a charge in %s with isFirstAfterTrial %s', (month, isFirstAfterTrial) => {
    expect(listCharges([trial], month).upcomingCharges).toMatchObject([{ isFirstAfterTrial }]);
  });

  test('marks a first charge that is later than its end', () => {
    const charges = listCharges([{ ...trial, billingAnchorDate: '2027-03-01' }], '2027-03');

    expect(charges.upcomingCharges).toMatchObject([{ isFirstAfterTrial: true }]);
  });

  test('does not mark an anchor that moved after its end', () => {
    const charges = listCharges([{ trialEndDate: '2026-06-20', billingAnchorDate: '2027-01-20' }]);

    expect(charges.upcomingCharges).toMatchObject([{ isFirstAfterTrial: false }]);
  });
});

describe('a past charge on the 5th', () => {
  const record = { id: 'gym', billingAnchorDate: '2027-01-05' };

  function buildResumedEvent(at: string) {
    return buildReviewEvent({ subscriptionId: 'gym', at, resumedAt: '2027-01-10T03:00:00.000Z' });
  }

  test('is listed for a record created after it', () => {
    const createdAt = '2027-01-11T01:00:00.000Z';

    expect(listDates([{ ...record, createdAt }])).toEqual(['2027-01-05']);
  });

  test('is omitted if it precedes the anchor', () => {
    expect(listDates([{ billingAnchorDate: '2027-02-05' }])).toEqual([]);
  });

  test('is omitted if it falls within a trial', () => {
    expect(listDates([{ ...record, trialEndDate: '2027-01-10' }])).toEqual([]);
  });

  test('is listed for a record cancelled after it', () => {
    expect(listDates([{ ...record, cancelDate: '2027-01-08' }])).toEqual(['2027-01-05']);
  });

  test('is omitted if the plan changed on a later local date', () => {
    expect(listDates([{ ...record, planChangedAt: '2027-01-05T15:00:00.000Z' }])).toEqual([]);
  });

  test('is listed if the plan changed on the same local date', () => {
    const planChangedAt = '2027-01-05T14:59:00.000Z';

    expect(listDates([{ ...record, planChangedAt }])).toEqual(['2027-01-05']);
  });

  test('is omitted if it falls between a cancellation and its resumption', () => {
    const event = buildResumedEvent('2026-12-20T03:00:00.000Z');

    expect(listDates([record], '2027-01', [event])).toEqual([]);
  });

  test('is listed if it precedes a resumed cancellation', () => {
    const event = buildResumedEvent('2027-01-08T03:00:00.000Z');

    expect(listDates([record], '2027-01', [event])).toEqual(['2027-01-05']);
  });
});

test('an upcoming charge is listed even if planChangedAt is after it', () => {
  expect(listDates([{ planChangedAt: '2028-01-01T03:00:00.000Z' }])).toEqual(['2027-01-20']);
});
