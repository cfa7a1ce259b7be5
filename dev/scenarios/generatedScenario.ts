import fc from 'fast-check';

import type { StoredData } from '../../src/domain/data/dataSchema';
import { MONTHS_PER_YEAR } from '../../src/domain/dates/calendar';
import { usageFrequencySchema } from '../../src/domain/usage/usageSchema';
import { buildScenarioData, type ScenarioOptions } from './buildScenarioData';

const RANDOM_SEED = 1;

export interface GeneratedScenarioOptions extends ScenarioOptions {
  subscriptionCount: number;
  /** Years in which every charge was answered. With 0, only some have their last one answered. */
  answerYearCount: number;
}

/** Catalog subscriptions drawn at random. The same options always give the same data. */
export function buildGeneratedScenario(options: GeneratedScenarioOptions): StoredData {
  const answerCount = options.answerYearCount * MONTHS_PER_YEAR;
  const draftArbitrary = fc.record({
    product: fc.constantFrom(...options.catalogFile.plans.map(({ id }) => id)),
    daysUntilCharge: fc.integer({ min: 0, max: 27 }),
    ageMonthCount: fc.integer({ min: answerCount, max: answerCount + 24 }),
    answers: fc.array(fc.constantFrom(...usageFrequencySchema.options), {
      minLength: answerCount,
      maxLength: Math.max(answerCount, 1),
    }),
  });
  const drafts = fc
    .sample(fc.noBias(draftArbitrary), {
      numRuns: options.subscriptionCount,
      seed: RANDOM_SEED,
    })
    .map((draft, index) => ({ ...draft, id: `subscription-${index + 1}` }));
  return buildScenarioData(drafts, options);
}
