import { buildSubscriptionRecord, buildUsageAnswer } from '../../../test/builders';
import { buildRecordForPlan, FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { rebuildBudget } from './rebuildBudget';

/** `answers` maps a subscription id to its latest answer. */
function calculateResult(records, budgetYen, answers = {}, status = 'worker') {
  const usageAnswers = Object.entries(answers).map(([subscriptionId, answer]) =>
    buildUsageAnswer({ subscriptionId, answer }),
  );
  const today = '2027-01-11';
  return rebuildBudget({
    records,
    usageAnswers,
    catalog: FIXTURE_CATALOG,
    status,
    today,
    budgetYen,
  });
}

function buildManualRecord(id, priceYen, overrides = {}) {
  return buildSubscriptionRecord({ id, priceYen, ...overrides });
}

const premium = buildRecordForPlan('streamly-premium', { id: 'premium' });

test('nothing changes when everything fits, even an unused item', () => {
  expect(calculateResult([premium, buildManualRecord('a', 500)], 2500, { a: 'none' })).toEqual({
    kind: 'withinBudget',
    totalYen: 2500,
    droppedSubscriptionIds: [],
    planSwitches: [],
  });
});

test('Keep items above the budget give the shortfall and their ids', () => {
  expect(
    calculateResult([buildManualRecord('a', 1000, { keep: true }), buildManualRecord('b', 1)], 500),
  ).toEqual({
    kind: 'shortfall',
    shortfallYen: 500,
    keptSubscriptionIds: ['a'],
  });
});

test('a Keep item is not switched so that another item fits', () => {
  expect(
    calculateResult([{ ...premium, keep: true }, buildManualRecord('a', 500)], 2000),
  ).toMatchObject({
    droppedSubscriptionIds: ['a'],
    planSwitches: [],
  });
});

test('an unused ¥0 item is not dropped', () => {
  const result = calculateResult([buildManualRecord('free', 0), buildManualRecord('a', 500)], 100, {
    free: 'none',
  });
  expect(result.droppedSubscriptionIds).toEqual(['a']);
});

test('a trial counts at its paid price', () => {
  expect(
    calculateResult([buildManualRecord('a', 700, { trialEndDate: '2027-01-20' })], 1000).totalYen,
  ).toBe(700);
});

test('a subscription with a cancellation date is not covered', () => {
  expect(
    calculateResult([buildManualRecord('a', 700, { cancelDate: '2027-01-19' })], 100),
  ).toMatchObject({
    totalYen: 0,
    droppedSubscriptionIds: [],
  });
});

test.each([
  ['weekly', 'few'],
  ['few', undefined],
  [undefined, 'none'],
])('at equal prices, the answer %s outranks %s', (higher, lower) => {
  const answers = { ...(higher && { b: higher }), ...(lower && { a: lower }) };
  const result = calculateResult(
    [buildManualRecord('a', 1000), buildManualRecord('b', 1000)],
    1000,
    answers,
  );
  expect(result.droppedSubscriptionIds).toEqual(['a']);
});

test('the rank is usage per yen, not usage', () => {
  const result = calculateResult(
    [buildManualRecord('a', 3000), buildManualRecord('b', 1000)],
    3000,
    {
      a: 'weekly',
      b: 'few',
    },
  );
  expect(result.droppedSubscriptionIds).toEqual(['a']);
});

test('a tie in usage per yen goes to the cheaper item', () => {
  const result = calculateResult([buildManualRecord('a', 800), buildManualRecord('b', 300)], 800, {
    a: 'weekly',
    b: 'few',
  });
  expect(result.droppedSubscriptionIds).toEqual(['a']);
});

test('a tie in price goes to the item created earlier', () => {
  const earlier = buildManualRecord('b', 500, { createdAt: '2026-01-01T00:00:00.000Z' });
  expect(
    calculateResult([buildManualRecord('a', 500), earlier], 500).droppedSubscriptionIds,
  ).toEqual(['a']);
});

test('an item is switched to its cheapest plan so that another can stay', () => {
  expect(calculateResult([premium, buildManualRecord('a', 1200)], 2000)).toMatchObject({
    droppedSubscriptionIds: [],
    planSwitches: [{ subscriptionId: 'premium', targetPlanId: 'streamly-basic' }],
  });
});

test('a switched item gets the most expensive plan that fits', () => {
  expect(calculateResult([premium], 1100).planSwitches).toEqual([
    { subscriptionId: 'premium', targetPlanId: 'streamly-yearly' },
  ]);
});

test.each([
  ['student', []],
  ['worker', ['tunebox']],
])('with the status %s, a budget that only the student plan fits drops %j', (status, expected) => {
  const tunebox = buildRecordForPlan('tunebox-individual', { id: 'tunebox' });
  expect(calculateResult([tunebox], 500, {}, status).droppedSubscriptionIds).toEqual(expected);
});

test('an unused item that fits is dropped once a used one is', () => {
  const result = calculateResult([buildManualRecord('a', 2000), buildManualRecord('b', 100)], 500, {
    b: 'none',
  });
  expect(result.droppedSubscriptionIds).toEqual(['a', 'b']);
});

test('an unused item is dropped, not switched', () => {
  expect(calculateResult([premium], 1000, { premium: 'none' }).droppedSubscriptionIds).toEqual([
    'premium',
  ]);
});

test.each([
  ['weekly', 799, 'unanswered'],
  ['weekly', 801, 'answered'],
  ['few', 299, 'unanswered'],
  ['few', 301, 'answered'],
])('a %s item at ¥%i against an unanswered one at ¥100 drops the %s', (answer, yen, expected) => {
  const records = [buildManualRecord('answered', yen), buildManualRecord('unanswered', 100)];

  expect(calculateResult(records, yen, { answered: answer }).droppedSubscriptionIds).toEqual([
    expected,
  ]);
});
