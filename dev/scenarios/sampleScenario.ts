import type { StoredData } from '../../src/domain/data/dataSchema';
import { addDays, getDateInMonth, toIsoDate, toMonthKey } from '../../src/domain/dates/calendar';
import { buildScenarioData, type ScenarioDraft, type ScenarioOptions } from './buildScenarioData';
import { toMidnightTimestamp } from './draftRecords';

/** A household with a trial, a due question, every type of suggestion and nine months of history. */
export function buildSampleScenario(options: ScenarioOptions): StoredData {
  const today = toIsoDate(options.now);
  const gymName = options.language === 'ja' ? '近所のジム' : 'Local gym';
  const drafts: ScenarioDraft[] = [
    { id: 'audible', product: 'audible-premium-monthly', daysUntilCharge: 2, ageMonthCount: 0 },
    {
      id: 'netflix',
      product: 'netflix-standard-monthly',
      daysUntilCharge: 3,
      ageMonthCount: 14,
      answers: ['few', 'few', 'weekly', 'weekly'],
    },
    {
      id: 'spotify',
      product: 'spotify-standard-monthly',
      daysUntilCharge: 7,
      ageMonthCount: 20,
      answers: ['weekly', 'weekly', 'weekly'],
    },
    {
      id: 'apple-music',
      product: 'apple-music-individual-monthly',
      daysUntilCharge: 21,
      ageMonthCount: 6,
    },
    {
      id: 'amazon-prime',
      product: 'amazon-prime-standard-monthly',
      daysUntilCharge: 11,
      ageMonthCount: 18,
      answers: ['weekly', 'weekly'],
    },
    {
      id: 'd-anime-store',
      product: 'd-anime-store-standard-monthly',
      daysUntilCharge: 19,
      ageMonthCount: 8,
      answers: ['none', 'few', 'weekly'],
    },
    {
      id: 'icloud',
      product: 'icloud-200gb-monthly',
      daysUntilCharge: 14,
      ageMonthCount: 24,
      answers: ['weekly'],
      previousMonthlyYen: 1800,
      overrides: { keep: true, planChangedAt: toMidnightTimestamp(addDays(today, -70)) },
    },
    {
      id: 'nintendo-switch-online',
      product: 'nintendo-switch-online-individual-yearly',
      daysUntilCharge: 125,
      ageMonthCount: 24,
    },
    {
      id: 'gym',
      product: { name: gymName, category: 'fitness', cycle: 'month', priceYen: 3278 },
      daysUntilCharge: 16,
      ageMonthCount: 9,
      answers: ['weekly', 'few'],
    },
    {
      id: 'kindle-unlimited',
      product: 'kindle-unlimited-unlimited-monthly',
      daysUntilCharge: 10,
      ageMonthCount: 12,
      answers: ['none'],
      overrides: { cancelDate: addDays(today, 9), isCancellationConfirmed: true },
    },
    {
      id: 'dazn',
      product: 'dazn-standard-monthly',
      daysUntilCharge: 24,
      ageMonthCount: 12,
      answers: ['none', 'few'],
      overrides: {
        cancelDate: getDateInMonth(toMonthKey(today), 1),
        isCancellationConfirmed: true,
      },
    },
  ];
  return buildScenarioData(drafts, options);
}
