import { countDaysBetween } from '../../domain/dates/calendar';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { getMonthlyEquivalent, isCountedInTotal } from '../../domain/subscriptions/totals';
import { isTrial } from '../../domain/subscriptions/trials';
import { QUESTION_LEAD_DAY_COUNT } from '../../domain/usage/usageQuestions';
import { formatDayCount } from '../../i18n/formatDayCount';
import { formatYen } from '../../i18n/formatters';
import type { Localization } from '../../i18n/localization';
import type { TextColor } from '../../theme/palettes';

interface RowDate {
  text: string;
  /** Null for an ordinary charge date, which needs no emphasis. */
  color: TextColor | null;
  /** True if `text` is only a date, so that a screen reader needs to be told what it is. */
  isChargeDate: boolean;
}

export function describeRowDate(
  subscription: Subscription,
  today: IsoDate,
  { t, formatNearDate }: Localization,
): RowDate {
  const { state, cancelDate, nextChargeDate } = subscription;
  if (cancelDate !== null) {
    const date = formatNearDate(cancelDate, today);
    return state === 'cancelled'
      ? { text: t('home.row.cancelledOn', { date }), color: null, isChargeDate: false }
      : { text: t('home.row.endsOn', { date }), color: 'danger', isChargeDate: false };
  }
  if (isTrial(subscription)) {
    const date = formatNearDate(subscription.trialEndDate, today);
    return { text: t('home.row.trialUntil', { date }), color: 'success', isChargeDate: false };
  }
  const chargeDate = nextChargeDate ?? today;
  const dayCount = countDaysBetween(today, chargeDate);
  return dayCount <= QUESTION_LEAD_DAY_COUNT
    ? { text: formatDayCount(dayCount, t), color: 'warning', isChargeDate: true }
    : { text: formatNearDate(chargeDate, today), color: null, isChargeDate: true };
}

/** An amount that the total does not include is muted, and its caption says why. */
export function describeRowAmount(
  subscription: Subscription,
  today: IsoDate,
  { t }: Localization,
): { text: string; caption: string; color: TextColor } {
  const text = formatYen(getMonthlyEquivalent(subscription));
  if (isCountedInTotal(subscription, today)) {
    return { text, caption: t('common.perCycle.month'), color: 'text' };
  }
  if (subscription.state === 'trial') {
    return { text, caption: t('home.row.afterTrial'), color: 'muted' };
  }
  return { text, caption: t('home.row.notCounted'), color: 'muted' };
}
