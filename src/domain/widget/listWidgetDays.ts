import { groupBy } from '../collections';
import type { UserData } from '../data/dataSchema';
import {
  addDays,
  addMonths,
  countDaysInMonth,
  getDateInMonth,
  getLastDateOfMonth,
  listMonths,
  MONTHS_PER_YEAR,
  sortByDate,
  toMonthKey,
} from '../dates/calendar';
import { getNextChargeDate, listChargeDates } from '../dates/chargeSchedule';
import type { IsoDate } from '../dates/dateSchemas';
import { calculateMonthlyDifference, refreshSnapshots } from '../history/snapshots';
import { getSubscriptionState } from '../subscriptions/resolveSubscription';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { calculateMonthlyTotal } from '../subscriptions/totals';

const MAX_CHARGE_COUNT = 3;

interface UpcomingCharge {
  record: SubscriptionRecord;
  date: IsoDate;
  /** The same subscription's charge before this one, or null for its first listed charge. */
  previousDate: IsoDate | null;
}

export interface WidgetTotals {
  totalYen: number;
  /** Null without a snapshot of the previous month. */
  differenceYen: number | null;
  /** The subscriptions that are not cancelled. */
  subscriptionCount: number;
}

/** What Home shows on `date` if the user changes nothing until then. */
export interface WidgetDay {
  date: IsoDate;
  /** The same object as on the previous day, unless a figure may have changed. */
  totals: WidgetTotals;
  /** The next charge of each of the three subscriptions that are charged soonest. */
  charges: UpcomingCharge[];
}

/** Returns the last date that the timeline covers. */
export function getTimelineEndDate(today: IsoDate): IsoDate {
  return getLastDateOfMonth(addMonths(toMonthKey(today), MONTHS_PER_YEAR));
}

function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  return listMonths(toMonthKey(startDate), toMonthKey(endDate))
    .flatMap((month) =>
      Array.from({ length: countDaysInMonth(month) }, (_, index) =>
        getDateInMonth(month, index + 1),
      ),
    )
    .filter((date) => date >= startDate);
}

/** Lists every charge through `endDate` and each subscription's first one after it, in date order. */
function listCharges(records: SubscriptionRecord[], today: IsoDate, endDate: IsoDate) {
  const dateAfterEnd = addDays(endDate, 1);
  return sortByDate(
    records.flatMap((record): UpcomingCharge[] => {
      const laterDate = getNextChargeDate(record, dateAfterEnd);
      const dates = listChargeDates(record, today, endDate).concat(laterDate ?? []);
      return dates.map((date, index) => ({ record, date, previousDate: dates[index - 1] ?? null }));
    }),
  );
}

/** The returned function must be called with ascending dates. */
function createChargeCursor(charges: UpcomingCharge[]): (date: IsoDate) => UpcomingCharge[] {
  let startIndex = 0;
  return (date) => {
    const nextCharges = [];
    for (let index = startIndex; nextCharges.length < MAX_CHARGE_COUNT; index += 1) {
      const charge = charges[index];
      if (charge === undefined) {
        break;
      }
      if (charge.date < date) {
        startIndex = index + 1;
      } else if (charge.previousDate === null || charge.previousDate < date) {
        nextCharges.push(charge);
      }
    }
    return nextCharges;
  };
}

function countUncancelled(records: SubscriptionRecord[], date: IsoDate): number {
  return records.filter((record) => getSubscriptionState(record, date) !== 'cancelled').length;
}

/** The returned function must be called with consecutive dates, starting with `today`. */
function createTotalsCursor(data: UserData, today: IsoDate, endDate: IsoDate) {
  const records = data.subscriptions;
  const { monthlySnapshots } = refreshSnapshots(data, endDate);
  const recordsByTrialEndDate = groupBy(records, (record) => record.trialEndDate);
  const recordsByCancelDate = groupBy(records, (record) => record.cancelDate);

  function buildTotals(totalYen: number, subscriptionCount: number, date: IsoDate): WidgetTotals {
    const differenceYen = calculateMonthlyDifference(monthlySnapshots, totalYen, date);
    return { totalYen, differenceYen, subscriptionCount };
  }

  let previousDate = today;
  let totals = buildTotals(
    calculateMonthlyTotal(records, today),
    countUncancelled(records, today),
    today,
  );

  // Only the records whose state changes overnight are recounted, which keeps the work linear.
  return (date: IsoDate): WidgetTotals => {
    const changedRecords = [
      ...new Set([
        ...(recordsByTrialEndDate.get(previousDate) ?? []),
        ...(recordsByCancelDate.get(date) ?? []),
      ]),
    ];
    if (changedRecords.length > 0 || toMonthKey(date) !== toMonthKey(previousDate)) {
      const measureChange = (measure: typeof calculateMonthlyTotal) =>
        measure(changedRecords, date) - measure(changedRecords, previousDate);
      totals = buildTotals(
        totals.totalYen + measureChange(calculateMonthlyTotal),
        totals.subscriptionCount + measureChange(countUncancelled),
        date,
      );
    }
    previousDate = date;
    return totals;
  };
}

/** Lists `today` and each later day of the timeline on which the figures can change. */
export function listWidgetDays(data: UserData, today: IsoDate): WidgetDay[] {
  const endDate = getTimelineEndDate(today);
  const getTotals = createTotalsCursor(data, today, endDate);
  const getCharges = createChargeCursor(listCharges(data.subscriptions, today, endDate));
  const days: WidgetDay[] = [];
  for (const date of listDates(today, endDate)) {
    const totals = getTotals(date);
    const lastDay = days.at(-1);
    const hasChargePassed = (lastDay?.charges[0]?.date ?? date) < date;
    if (totals !== lastDay?.totals || hasChargePassed) {
      days.push({ date, totals, charges: getCharges(date) });
    }
  }
  return days;
}
