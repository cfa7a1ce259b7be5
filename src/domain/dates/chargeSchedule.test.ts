import dayjs from 'dayjs';
import fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildSubscriptionRecord } from '../../../test/builders';
import { getDayOfMonth } from './calendar';
import {
  getAnchorForChargeDay,
  getNextChargeDate,
  getPreviousChargeDate,
  listChargeDates,
} from './chargeSchedule';

describe('listChargeDates', () => {
  test('returns to the anchor day after a short month', () => {
    const record = buildSubscriptionRecord({ billingAnchorDate: '2027-01-31' });

    expect(listChargeDates(record, '2027-01-01', '2027-03-31')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  test('keeps the shorter day for Google Play', () => {
    const record = buildSubscriptionRecord({
      billingAnchorDate: '2027-01-31',
      billingProvider: 'google',
    });

    expect(listChargeDates(record, '2027-01-01', '2027-03-31')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-28',
    ]);
  });

  test('returns to a yearly 29 February in a leap year', () => {
    const record = buildSubscriptionRecord({ billingAnchorDate: '2024-02-29', cycle: 'year' });

    expect(listChargeDates(record, '2027-01-01', '2028-12-31')).toEqual([
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  test('ends before cancelDate', () => {
    const record = buildSubscriptionRecord({ cancelDate: '2027-02-20' });

    expect(listChargeDates(record, '2027-01-01', '2027-12-31')).toEqual(['2027-01-20']);
  });
});

describe('getNextChargeDate', () => {
  test.each([
    ['the anchor while it is ahead', '2026-06-01', '2026-12-20'],
    ['today on a charge day', '2027-01-20', '2027-01-20'],
    ['next month on the day after a charge', '2027-01-21', '2027-02-20'],
    ['the right date after years', '2031-07-01', '2031-07-20'],
  ])('returns %s', (_, today, expected) => {
    const record = buildSubscriptionRecord({ billingAnchorDate: '2026-12-20' });

    expect(getNextChargeDate(record, today)).toBe(expected);
  });

  test.each([
    ['2027-01-20', null],
    ['2027-01-21', '2027-01-20'],
  ])('with cancelDate %s returns %s for a charge on the 20th', (cancelDate, expected) => {
    expect(getNextChargeDate(buildSubscriptionRecord({ cancelDate }), '2027-01-11')).toBe(expected);
  });

  test.each([
    ['the anchor', null],
    ['the previous charge for Google Play', 'google'],
  ] as const)('agrees with dayjs counting from %s', (_, billingProvider) => {
    const cycleArbitrary = fc.constantFrom('month', 'year');
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, cycleArbitrary, (anchor, today, cycle) => {
        let expected = dayjs(anchor);
        for (let count = 1; expected.isBefore(today); count += 1) {
          expected = billingProvider ? expected.add(1, cycle) : dayjs(anchor).add(count, cycle);
        }
        const schedule = { billingAnchorDate: anchor, cycle, billingProvider, cancelDate: null };

        expect(getNextChargeDate(schedule, today)).toBe(expected.format('YYYY-MM-DD'));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getPreviousChargeDate', () => {
  test('excludes the given date', () => {
    expect(getPreviousChargeDate(buildSubscriptionRecord(), '2027-01-20')).toBe('2026-12-20');
  });

  test('returns null before the first charge', () => {
    expect(getPreviousChargeDate(buildSubscriptionRecord(), '2026-12-20')).toBeNull();
  });

  test('returns the last charge before cancelDate', () => {
    const record = buildSubscriptionRecord({ cancelDate: '2027-02-01' });

    expect(getPreviousChargeDate(record, '2027-06-01')).toBe('2027-01-20');
  });
});

describe('getAnchorForChargeDay', () => {
  test.each([
    [11, null, '2027-02-11', '2027-02-11'],
    [31, null, '2027-02-11', '2027-01-31'],
    [30, null, '2027-03-11', '2027-01-30'],
    [5, 'google', '2027-02-11', '2027-03-05'],
    [31, 'google', '2027-02-11', '2027-03-31'],
  ] as const)('day %i with provider %s on %s gives %s', (day, provider, today, expected) => {
    expect(getAnchorForChargeDay(day, provider, today)).toBe(expected);
  });

  test('never clamps the day', () => {
    const providerArbitrary = fc.constantFrom(null, 'google');
    const dayArbitrary = fc.integer({ min: 1, max: 31 });
    fc.assert(
      fc.property(dayArbitrary, providerArbitrary, dateArbitrary, (day, provider, today) => {
        expect(getDayOfMonth(getAnchorForChargeDay(day, provider, today))).toBe(day);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
