import type { TFunction } from 'i18next';

import type { Price } from '../domain/subscriptions/totals';
import { formatYen } from './formatters';

/** Formats a price with its cycle: "¥1,500 a month". */
export function formatPrice({ priceYen, cycle }: Price, t: TFunction): string {
  return t(`common.pricePerCycle.${cycle}`, { price: formatYen(priceYen) });
}
