import type { UserData } from '../data/dataSchema';
import {
  addMonths,
  compareChronologically,
  getLastDateOfMonth,
  listMonths,
  toMonthKey,
} from '../dates/calendar';
import type { IsoDate } from '../dates/dateSchemas';
import { calculateMonthlyTotal } from '../subscriptions/totals';
import type { MonthlySnapshot } from './historySchema';

/**
 * Recomputes the snapshots from `lastChangeMonth` to the current month: each as of its last day,
 * the current one as of `today`. Returns `data` itself if no total differs.
 */
export function refreshSnapshots<Data extends UserData>(data: Data, today: IsoDate): Data {
  if (data.lastChangeMonth === null) {
    return data;
  }
  const currentMonth = toMonthKey(today);
  const totalsByMonth = new Map(data.monthlySnapshots.map((row) => [row.month, row.totalYen]));
  let hasChanged = false;
  for (const month of listMonths(data.lastChangeMonth, currentMonth)) {
    const date = month === currentMonth ? today : getLastDateOfMonth(month);
    const totalYen = calculateMonthlyTotal(data.subscriptions, date);
    hasChanged ||= totalsByMonth.get(month) !== totalYen;
    totalsByMonth.set(month, totalYen);
  }
  if (!hasChanged) {
    return data;
  }
  const monthlySnapshots = Array.from(totalsByMonth, ([month, totalYen]) => ({ month, totalYen }));
  return { ...data, monthlySnapshots };
}

/** Returns `monthlyTotalYen` minus last month's snapshot, or null without that snapshot. */
export function calculateMonthlyDifference(
  snapshots: MonthlySnapshot[],
  monthlyTotalYen: number,
  today: IsoDate,
): number | null {
  const previousMonth = addMonths(toMonthKey(today), -1);
  const snapshot = snapshots.find(({ month }) => month === previousMonth);
  return snapshot === undefined ? null : monthlyTotalYen - snapshot.totalYen;
}

/**
 * Lists the past months, oldest first, then the current month at `monthlyTotalYen`.
 * The list is empty until the first subscription is added.
 */
export function listMonthSeries(
  snapshots: MonthlySnapshot[],
  monthlyTotalYen: number,
  today: IsoDate,
): MonthlySnapshot[] {
  if (snapshots.length === 0) {
    return [];
  }
  const currentMonth = toMonthKey(today);
  const pastSnapshots = snapshots
    .filter(({ month }) => month < currentMonth)
    .sort((first, second) => compareChronologically(first.month, second.month));
  return [...pastSnapshots, { month: currentMonth, totalYen: monthlyTotalYen }];
}
