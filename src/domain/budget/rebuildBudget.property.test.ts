import fc from 'fast-check';

import { buildSubscriptionRecord, buildUsageAnswer } from '../../../test/builders';
import { buildRecordForPlan, FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { sumBy } from '../collections';
import { calculateMonthlyTotal, getMonthlyEquivalent } from '../subscriptions/totals';
import { calculateProjection } from '../suggestions/reviewChanges';
import { listBudgetChanges } from './listBudgetChanges';
import { rebuildBudget } from './rebuildBudget';

const TODAY = '2027-01-11';
const OPTIONS = { seed: 20270111, numRuns: 400 };

const recordArbitrary = fc.oneof(
  fc.constantFrom(...FIXTURE_CATALOG.plans).map((plan) => buildRecordForPlan(plan.id)),
  fc.integer({ min: 0, max: 3000 }).map((priceYen) => buildSubscriptionRecord({ priceYen })),
);

const inputArbitrary = fc
  .record({
    items: fc.array(
      fc.record({
        record: recordArbitrary,
        keep: fc.constantFrom(true, false, false, false),
        answer: fc.constantFrom('weekly', 'few', 'none', null),
      }),
      { maxLength: 12 },
    ),
    status: fc.constantFrom('student', 'worker'),
    budgetYen: fc.integer({ min: 1, max: 12_000 }),
  })
  .map(({ items, status, budgetYen }) => ({
    records: items.map(({ record, keep }) => ({ ...record, keep })),
    usageAnswers: items.flatMap(({ record, answer }) =>
      answer === null ? [] : buildUsageAnswer({ subscriptionId: record.id, answer }),
    ),
    catalog: FIXTURE_CATALOG,
    status,
    today: TODAY,
    budgetYen,
  }));

/** Runs `check` on every generated input whose Keep items fit. */
function assertForEveryPlan(check) {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const result = rebuildBudget(input);
      fc.pre(result.kind === 'withinBudget');
      check(result, input);
    }),
    OPTIONS,
  );
}

test('the total fits the budget', () => {
  assertForEveryPlan((plan, { budgetYen }) => {
    expect(plan.totalYen).toBeLessThanOrEqual(budgetYen);
  });
});

test('the total is what applying the changes gives', () => {
  assertForEveryPlan((plan, { records, catalog }) => {
    const projection = calculateProjection(records, listBudgetChanges(plan, catalog), TODAY);
    expect(projection.monthlyTotalYen).toBe(plan.totalYen);
  });
});

test('no Keep item is dropped or switched', () => {
  assertForEveryPlan((plan, { records, catalog }) => {
    const changedIds = listBudgetChanges(plan, catalog).map((change) => change.subscriptionId);
    expect(records.filter(({ id, keep }) => keep && changedIds.includes(id))).toEqual([]);
  });
});

test('there are changes exactly when the current total exceeds the budget', () => {
  assertForEveryPlan((plan, { records, catalog, budgetYen }) => {
    const isOverBudget = calculateMonthlyTotal(records, TODAY) > budgetYen;
    expect(listBudgetChanges(plan, catalog).length > 0).toBe(isOverBudget);
  });
});

test('no unused item stays while a used one is dropped', () => {
  assertForEveryPlan(({ droppedSubscriptionIds }, { records, usageAnswers }) => {
    const unusedIds = usageAnswers
      .filter(({ answer }) => answer === 'none')
      .map(({ subscriptionId }) => subscriptionId);
    const isUsedItemDropped = droppedSubscriptionIds.some((id) => !unusedIds.includes(id));
    const isUnusedItemRetained = records.some(
      ({ id, keep, priceYen }) =>
        !keep && priceYen > 0 && unusedIds.includes(id) && !droppedSubscriptionIds.includes(id),
    );
    expect(isUsedItemDropped && isUnusedItemRetained).toBe(false);
  });
});

test('the shortfall is what the Keep items cost beyond the budget', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const keptRecords = input.records.filter(({ keep }) => keep);
      const excessYen = sumBy(keptRecords, getMonthlyEquivalent) - input.budgetYen;
      expect(rebuildBudget(input).shortfallYen ?? 0).toBe(Math.max(0, excessYen));
    }),
    OPTIONS,
  );
});
