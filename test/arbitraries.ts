import fc from 'fast-check';

import { addDays } from '../src/domain/dates/calendar';
import { buildSubscriptionRecord } from './builders';
import { buildRecordForPlan, FIXTURE_CATALOG_FILE } from './fixtureCatalog';

/** A fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

/** A date from 2024 to 2029, which includes two leap days. */
export const dateArbitrary = fc
  .integer({ min: 0, max: 6 * 365 })
  .map((dayCount) => addDays('2024-01-01', dayCount));

const planIdArbitrary = fc.constantFrom(...FIXTURE_CATALOG_FILE.plans.map(({ id }) => id));

/** A manual or fixture subscription in any state, at any price. */
export const recordArbitrary = fc
  .record({
    planId: fc.option(planIdArbitrary),
    cycle: fc.constantFrom('month', 'year'),
    priceYen: fc.integer({ min: 0, max: 20_000 }),
    billingAnchorDate: dateArbitrary,
    trialEndDate: fc.option(dateArbitrary, { freq: 2 }),
    cancelDate: fc.option(dateArbitrary, { freq: 2 }),
    keep: fc.boolean(),
  })
  .map(({ planId, cycle, ...fields }) =>
    planId === null
      ? buildSubscriptionRecord({ ...fields, cycle })
      : buildRecordForPlan(planId, fields),
  );
