import { type Catalog, findService } from '../../domain/catalog/indexCatalog';
import { addMonths, toMonthKey } from '../../domain/dates/calendar';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import { getDisplayName } from '../../domain/subscriptions/displayNames';
import type { SubscriptionRecord } from '../../domain/subscriptions/subscriptionSchema';
import type { WidgetDay, WidgetTotals } from '../../domain/widget/listWidgetDays';
import type { WidgetContent } from '../../domain/widget/widgetTimeline';
import { formatYen } from '../../i18n/formatters';
import type { Localization } from '../../i18n/localization';
import { getContrastRatio } from '../../theme/colorMath';
import { CATEGORY_COLORS, getTileColor } from '../../theme/tileColors';

/** A charge that is more months ahead than this is shown with its year. */
const MAX_MONTHS_WITHOUT_YEAR = 6;

const MIN_BAR_CONTRAST = 1.3;

const ARROWS = { up: '↑', down: '↓' };

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? compute(key);
    values.set(key, value);
    return value;
  };
}

function describeDifference(differenceYen: number, { t }: Localization) {
  if (differenceYen === 0) {
    const badge = { direction: 'none', text: t('widget.noChange') } as const;
    return { badge, label: t('widget.differenceLabel.none') };
  }
  const direction = differenceYen > 0 ? 'up' : 'down';
  const amount = formatYen(Math.abs(differenceYen));
  return {
    badge: { direction, text: `${ARROWS[direction]} ${amount}` } as const,
    label: t(`widget.differenceLabel.${direction}`, { amount }),
  };
}

/** Falls back to the category's colour if the contrast with one of `cardColors` is too low. */
function getBarColor(record: SubscriptionRecord, catalog: Catalog, cardColors: string[]): string {
  const color = getTileColor(findService(catalog, record.serviceId), record.category);
  return cardColors.every((cardColor) => getContrastRatio(color, cardColor) >= MIN_BAR_CONTRAST)
    ? color
    : CATEGORY_COLORS[record.category];
}

/**
 * Returns a function that formats one day. A timeline has hundreds of days, and translating and
 * formatting are slow, so each text is built once and a day only joins them.
 */
export function createSummaryBuilder(
  catalog: Catalog,
  localization: Localization,
  cardColors: string[],
): (day: WidgetDay) => WidgetContent {
  const { t, language, formatDate } = localization;
  const title = t('widget.title');
  const nextChargePrefix = t('widget.nextChargePrefix');
  const nextChargeLabel = t('widget.nextChargeLabel');
  const noChargesText = t('widget.noCharges');
  const formatMonthDay = memoize((date: IsoDate) => formatDate(date, 'monthDay'));
  const formatWithYear = memoize((date: IsoDate) => formatDate(date, 'yearMonthDay'));

  const describeRecord = memoize((record: SubscriptionRecord) => ({
    name: getDisplayName(record, catalog, language),
    amountText: formatYen(record.priceYen),
    color: getBarColor(record, catalog, cardColors),
  }));

  const describeTotals = memoize(({ totalYen, differenceYen, subscriptionCount }: WidgetTotals) => {
    const totalText = formatYen(totalYen);
    const totalLabel = t('widget.totalLabel', { amount: totalText });
    const change = differenceYen === null ? null : describeDifference(differenceYen, localization);
    return {
      totalText,
      difference: change?.badge ?? null,
      footerText: t('widget.subscriptionCount', { count: subscriptionCount }),
      label: change === null ? totalLabel : `${totalLabel}, ${change.label}`,
    };
  });

  return (day) => {
    const { totalText, difference, footerText, label } = describeTotals(day.totals);
    const lastMonthWithoutYear = addMonths(toMonthKey(day.date), MAX_MONTHS_WITHOUT_YEAR);
    const charges = day.charges.map(({ record, date }) => {
      const { name, amountText, color } = describeRecord(record);
      const isFar = toMonthKey(date) > lastMonthWithoutYear;
      return { name, amountText, color, dateText: (isFar ? formatWithYear : formatMonthDay)(date) };
    });
    const [next] = charges;
    return {
      kind: 'summary',
      title,
      totalText,
      difference,
      nextChargeLabel: next ? nextChargePrefix + next.dateText : noChargesText,
      charges,
      footerText,
      accessibilityLabel: next
        ? `${label}, ${nextChargeLabel} ${next.dateText}, ${next.name} ${next.amountText}`
        : `${label}, ${noChargesText}`,
    };
  };
}
