import type {
  BillingProvider,
  Cycle,
  SubscriptionRecord,
} from '../subscriptions/subscriptionSchema';
import {
  addMonths,
  countDaysInMonth,
  countMonthsBetween,
  getDateInMonth,
  getDayOfMonth,
  MIN_DAYS_PER_MONTH,
  MONTHS_PER_YEAR,
  toMonthKey,
} from './calendar';
import type { IsoDate, MonthKey } from './dateSchemas';

type ChargeSchedule = Pick<
  SubscriptionRecord,
  'billingAnchorDate' | 'billingProvider' | 'cycle' | 'cancelDate'
>;

export const MONTHS_PER_CYCLE: Record<Cycle, number> = { month: 1, year: MONTHS_PER_YEAR };

function getChargeMonth(schedule: ChargeSchedule, chargeIndex: number): MonthKey {
  const monthCount = chargeIndex * MONTHS_PER_CYCLE[schedule.cycle];
  return addMonths(toMonthKey(schedule.billingAnchorDate), monthCount);
}

/** Charge 0 falls on the anchor. */
function getChargeDate(schedule: ChargeSchedule, chargeIndex: number): IsoDate {
  let day = getDayOfMonth(schedule.billingAnchorDate);
  if (schedule.billingProvider === 'google') {
    // Google Play keeps a day that a short month has clamped.
    for (let index = 1; index < chargeIndex && day > MIN_DAYS_PER_MONTH; index += 1) {
      day = Math.min(day, countDaysInMonth(getChargeMonth(schedule, index)));
    }
  }
  return getDateInMonth(getChargeMonth(schedule, chargeIndex), day);
}

/** Returns the index of the first charge on or after `date`. */
function findChargeIndex(schedule: ChargeSchedule, date: IsoDate): number {
  const monthCount = countMonthsBetween(toMonthKey(schedule.billingAnchorDate), toMonthKey(date));
  const chargeIndex = Math.max(0, Math.ceil(monthCount / MONTHS_PER_CYCLE[schedule.cycle]));
  return getChargeDate(schedule, chargeIndex) < date ? chargeIndex + 1 : chargeIndex;
}

function isBeforeCancellation({ cancelDate }: ChargeSchedule, date: IsoDate): boolean {
  return cancelDate === null || date < cancelDate;
}

/** Returns the first charge date on or after `date`, ignoring `cancelDate`. */
export function getRenewalDate(schedule: ChargeSchedule, date: IsoDate): IsoDate {
  return getChargeDate(schedule, findChargeIndex(schedule, date));
}

/** Returns the first charge date on or after `today`, or null if `cancelDate` prevents it. */
export function getNextChargeDate(schedule: ChargeSchedule, today: IsoDate): IsoDate | null {
  const renewalDate = getRenewalDate(schedule, today);
  return isBeforeCancellation(schedule, renewalDate) ? renewalDate : null;
}

/** Returns the last charge date before both `date` and `cancelDate`, or null if there is none. */
export function getPreviousChargeDate(schedule: ChargeSchedule, date: IsoDate): IsoDate | null {
  const { cancelDate } = schedule;
  const endDate = cancelDate !== null && cancelDate < date ? cancelDate : date;
  const chargeIndex = findChargeIndex(schedule, endDate);
  return chargeIndex === 0 ? null : getChargeDate(schedule, chargeIndex - 1);
}

/** Lists the charge dates from `startDate` to `endDate`, inclusive, that precede `cancelDate`. */
export function listChargeDates(
  schedule: ChargeSchedule,
  startDate: IsoDate,
  endDate: IsoDate,
): IsoDate[] {
  const chargeDates: IsoDate[] = [];
  for (let chargeIndex = findChargeIndex(schedule, startDate); ; chargeIndex += 1) {
    const chargeDate = getChargeDate(schedule, chargeIndex);
    if (chargeDate > endDate || !isBeforeCancellation(schedule, chargeDate)) {
      return chargeDates;
    }
    chargeDates.push(chargeDate);
  }
}

/**
 * Returns the anchor of a monthly plan that is charged on `day` (1 to 31): the latest date with
 * that day on or before `today`. For Google Play it is the earliest one on or after `today`,
 * because a short month after a past anchor would clamp the day permanently.
 */
export function getAnchorForChargeDay(
  day: number,
  billingProvider: BillingProvider | null,
  today: IsoDate,
): IsoDate {
  const isGooglePlay = billingProvider === 'google';
  const currentDay = getDayOfMonth(today);
  const isInCurrentMonth = isGooglePlay ? day >= currentDay : day <= currentDay;
  const monthStep = isGooglePlay ? 1 : -1;
  const month = addMonths(toMonthKey(today), isInCurrentMonth ? 0 : monthStep);
  // Both neighbours of a short month have 31 days.
  return getDateInMonth(day <= countDaysInMonth(month) ? month : addMonths(month, monthStep), day);
}
