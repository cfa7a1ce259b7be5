import { buildStoredData, buildSubscriptionRecord, buildUsageAnswer } from '../../../test/builders';
import { buildRecordForPlan } from '../../../test/fixtureCatalog';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { MAX_NOTIFICATION_COUNT, planNotifications } from './planNotifications';

const PRICE_CHANGE = {
  planId: 'newsly-standard',
  oldYen: 500,
  newYen: 600,
  effective: '2027-01-10',
  seen: false,
};
const PRICE_ALERT_ID = 'priceRise:newsly-standard:600:2027-01-10';
const TRIAL_FIELDS = { trialEndDate: '2027-01-25', billingAnchorDate: '2027-01-25' };

function buildPlan(data, { now = '2027-01-11T10:00', isPermitted = true } = {}) {
  return planNotifications({ data: buildStoredData(data), isPermitted, now: new Date(now) });
}

function planRecord(fields, data = {}) {
  return buildPlan({ subscriptions: [buildSubscriptionRecord({ id: 'gym', ...fields })], ...data });
}

function buildRecords(recordCount, fields = {}) {
  return Array.from({ length: recordCount }, () => buildSubscriptionRecord(fields));
}

const listIds = (notifications) => notifications.map(({ id }) => id);
const listKinds = (notifications) => notifications.map(({ topic }) => topic.kind);

describe('fire times', () => {
  test.each([
    ['usage', {}, '2027-01-17T09:00'],
    ['trial', TRIAL_FIELDS, '2027-01-23T09:00'],
    ['cancelReminder', { cancelDate: '2027-01-14' }, '2027-01-13T09:00'],
  ])('%s fires at 09:00 after its lead time', (kind, fields, expectedTime) => {
    const [first] = planRecord(fields, { settings: { plus: true } }).upcoming;

    expect(first).toMatchObject({ topic: { kind }, at: new Date(expectedTime) });
  });

  test('a question whose lead time overlaps the trial fires on the day after the trial', () => {
    const { upcoming } = planRecord({ ...TRIAL_FIELDS, billingAnchorDate: '2027-01-27' });

    expect(upcoming[1]).toMatchObject({
      id: 'usage:gym:2027-01-27',
      at: new Date('2027-01-26T09:00'),
    });
  });
});

describe('upcoming', () => {
  test('covers each charge of the next 12 months', () => {
    const ids = listIds(planRecord({}).upcoming);

    expect([ids.length, ids.at(-1)]).toEqual([12, 'usage:gym:2027-12-20']);
  });

  test('asks about a trial from the first charge after its end', () => {
    expect(listIds(planRecord(TRIAL_FIELDS).upcoming).slice(0, 2)).toEqual([
      'trial:gym:2027-01-25',
      'usage:gym:2027-02-25',
    ]);
  });

  test('has no warning for a continued trial', () => {
    const { upcoming } = planRecord({ ...TRIAL_FIELDS, isTrialContinued: true });

    expect(listKinds(upcoming)).not.toContain('trial');
  });

  test('omits an answered charge', () => {
    const usageAnswers = [buildUsageAnswer({ subscriptionId: 'gym' })];

    expect(planRecord({}, { usageAnswers }).upcoming[0].id).toBe('usage:gym:2027-02-20');
  });

  test('keeps a yearly renewal that was answered more than 31 days ahead', () => {
    const usageAnswers = [buildUsageAnswer({ subscriptionId: 'gym', askedFor: '2027-12-20' })];

    expect(listIds(planRecord({ cycle: 'year' }, { usageAnswers }).upcoming)).toEqual([
      'usage:gym:2027-12-20',
    ]);
  });

  test('has nothing for a cancelling subscription without Plus', () => {
    expect(planRecord({ cancelDate: '2027-03-01' }).upcoming).toEqual([]);
  });

  test.each([
    ['usage', {}],
    ['trial', TRIAL_FIELDS],
    ['cancelReminder', { cancelDate: '2027-01-14' }],
  ])('omits %s while its toggle is off', (kind, fields) => {
    const settings = { plus: true, notify: { ...DEFAULT_SETTINGS.notify, [kind]: false } };

    expect(listKinds(planRecord(fields, { settings }).upcoming)).not.toContain(kind);
  });

  test('is empty without the permission', () => {
    expect(buildPlan({ subscriptions: buildRecords(1) }, { isPermitted: false }).upcoming).toEqual(
      [],
    );
  });
});

describe('the limit', () => {
  test('does not truncate a list of exactly 48', () => {
    const { upcoming } = buildPlan({ subscriptions: buildRecords(4) });

    expect(listKinds(upcoming)).toEqual(Array(MAX_NOTIFICATION_COUNT).fill('usage'));
  });

  test('orders deadlines, then next questions, then later questions', () => {
    const subscriptions = [
      buildSubscriptionRecord({ id: 'monthly' }),
      buildSubscriptionRecord({ id: 'yearly', cycle: 'year' }),
      buildSubscriptionRecord({ id: 'ending', cancelDate: '2027-12-30' }),
    ];

    const { upcoming } = buildPlan({ subscriptions, settings: { plus: true } });

    expect(listIds(upcoming).slice(0, 4)).toEqual([
      'cancelReminder:ending:2027-12-30',
      'usage:monthly:2027-01-20',
      'usage:yearly:2027-12-20',
      'usage:monthly:2027-02-20',
    ]);
  });

  test('ends a truncated list with the prompt, at the time of the earliest omitted question', () => {
    const { upcoming } = buildPlan({ subscriptions: buildRecords(10) });

    expect(upcoming.slice(MAX_NOTIFICATION_COUNT - 1)).toEqual([
      { id: 'openApp', topic: { kind: 'openApp' }, at: new Date('2027-05-17T09:00') },
    ]);
  });
});

describe('due', () => {
  test.each([
    ['2027-01-17T08:59', []],
    ['2027-01-17T09:00', ['usage:gym:2027-01-20']],
    ['2027-01-20T23:59', ['usage:gym:2027-01-20']],
    ['2027-01-21T00:00', []],
  ])('at %s it is %j', (now, expectedIds) => {
    const subscriptions = [buildSubscriptionRecord({ id: 'gym' })];

    expect(listIds(buildPlan({ subscriptions }, { now }).due)).toEqual(expectedIds);
  });

  test('a question delivered in an earlier time zone is not scheduled again', () => {
    const id = 'usage:gym:2027-01-15';
    const scheduledNotifications = [{ id, subscriptionId: 'gym', at: '2027-01-11T00:00:00.000Z' }];

    const { upcoming } = planRecord(
      { billingAnchorDate: '2026-12-15' },
      { scheduledNotifications },
    );

    expect(listIds(upcoming)).not.toContain(id);
  });
});

describe('price alerts', () => {
  const data = {
    subscriptions: [buildRecordForPlan('newsly-standard'), buildRecordForPlan('newsly-standard')],
    priceChanges: [PRICE_CHANGE],
    settings: { plus: true },
  };

  test('a plan that is held twice gets one alert', () => {
    expect(listIds(buildPlan(data).due)).toEqual([PRICE_ALERT_ID]);
  });

  test.each([
    ['without Plus', { settings: { plus: false } }],
    [
      'with the toggle off',
      { settings: { plus: true, notify: { ...DEFAULT_SETTINGS.notify, priceRise: false } } },
    ],
    ['once seen', { priceChanges: [{ ...PRICE_CHANGE, seen: true }] }],
    [
      'for a cancelled subscription',
      { subscriptions: [buildRecordForPlan('newsly-standard', { cancelDate: '2027-01-01' })] },
    ],
  ])('a change is skipped %s', (_description, overrides) => {
    expect(buildPlan({ ...data, ...overrides })).toMatchObject({
      due: [],
      skippedPriceAlertIds: [PRICE_ALERT_ID],
    });
  });
});
