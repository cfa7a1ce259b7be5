import type { StoredData } from '../../src/domain/data/dataSchema';
import { addDays, toIsoDate } from '../../src/domain/dates/calendar';
import {
  MAX_AMOUNT_YEN,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../src/domain/input/fieldSchemas';
import type { Cycle } from '../../src/domain/subscriptions/subscriptionSchema';
import { buildScenarioData, type ScenarioDraft, type ScenarioOptions } from './buildScenarioData';

function buildProduct(text: string, cycle: Cycle = 'month'): ScenarioDraft['product'] {
  const name = text.padEnd(MAX_NAME_LENGTH, text);
  return { name, category: 'productivity', cycle, priceYen: MAX_AMOUNT_YEN };
}

/** The longest names and note and the largest amounts, in every subscription state. */
export function buildExtremeScenario(options: ScenarioOptions): StoredData {
  const today = toIsoDate(options.now);
  const drafts: ScenarioDraft[] = [
    {
      id: 'trial',
      product: buildProduct('International Wine Membership Worldwide!'),
      daysUntilCharge: 2,
      ageMonthCount: 0,
    },
    {
      id: 'due-question',
      product: buildProduct('東京都心会員制総合フィットネスクラブ'),
      daysUntilCharge: 1,
      ageMonthCount: 12,
      answers: ['none'],
      overrides: { note: ''.padEnd(MAX_NOTE_LENGTH, '解約は窓口のみ。Cancel at the front desk. ') },
    },
    { id: 'unbroken', product: buildProduct('W', 'year'), daysUntilCharge: 40, ageMonthCount: 12 },
    {
      id: 'cancelling',
      product: buildProduct('プレミアム Premium 定期お届け便 Delivery'),
      daysUntilCharge: 12,
      ageMonthCount: 5,
      overrides: { cancelDate: addDays(today, 11), isCancellationConfirmed: true },
    },
    {
      id: 'cancelled',
      product: buildProduct('超高級ホテル宿泊し放題'),
      daysUntilCharge: 20,
      ageMonthCount: 12,
      overrides: { cancelDate: addDays(today, -5) },
    },
    {
      id: 'catalog-plan',
      product: 'nintendo-switch-online-family-expansion-yearly',
      daysUntilCharge: 9,
      ageMonthCount: 12,
      answers: ['few'],
      overrides: { priceYen: MAX_AMOUNT_YEN },
    },
  ];
  return buildScenarioData(drafts, options);
}
