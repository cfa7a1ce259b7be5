import Papa from 'papaparse';

import type { Catalog } from '../catalog/indexCatalog';
import type { IsoDate } from '../dates/dateSchemas';
import type { Language } from '../settings/settingsSchema';
import { getDisplayName, getPlanDisplayName } from '../subscriptions/displayNames';
import { resolveSubscription } from '../subscriptions/resolveSubscription';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { getMonthlyEquivalent } from '../subscriptions/totals';

const HEADER_ROW = [
  'name',
  'plan',
  'price',
  'cycle',
  'monthly',
  'route',
  'state',
  'next charge',
  'cancel date',
];

const NEWLINE = '\r\n';

// Without a byte order mark, Excel on Japanese Windows decodes the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern misses text with a line break, and the full-width forms.
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

export function serializeCsv(
  records: SubscriptionRecord[],
  { catalog, language, today }: { catalog: Catalog; language: Language; today: IsoDate },
): string {
  const rows = records.map((record) => {
    const { state, nextChargeDate } = resolveSubscription(record, today);
    return [
      getDisplayName(record, catalog, language),
      getPlanDisplayName(record, catalog, language),
      record.priceYen,
      record.cycle,
      getMonthlyEquivalent(record),
      record.route,
      state,
      nextChargeDate,
      record.cancelDate,
    ];
  });
  const text = Papa.unparse([HEADER_ROW, ...rows], {
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${text}${NEWLINE}`;
}
