import type { PriceChange } from '../catalog/priceChangeSchema';
import { addDays, toLocalDateTime } from '../dates/calendar';
import { listChargeDates } from '../dates/chargeSchedule';
import type { IsoDate } from '../dates/dateSchemas';
import { getSubscriptionState } from '../subscriptions/resolveSubscription';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import type { AnswersBySubscriptionId } from '../usage/usageAnswers';
import {
  canAskAboutUsage,
  isPeriodAnswered,
  QUESTION_LEAD_DAY_COUNT,
} from '../usage/usageQuestions';

const REMINDER_HOUR = 9;

const LEAD_DAY_COUNTS = { usage: QUESTION_LEAD_DAY_COUNT, trial: 2, cancelReminder: 1 };

/** Announces a subscription's charge, trial end or cancellation on `date`. */
export interface Reminder {
  kind: keyof typeof LEAD_DAY_COUNTS;
  record: SubscriptionRecord;
  date: IsoDate;
}

export interface PriceAlert {
  kind: 'priceRise';
  /** A subscription that holds the plan. */
  record: SubscriptionRecord;
  change: PriceChange;
}

export type NotificationTopic = Reminder | PriceAlert | { kind: 'openApp' };

/** Both ends are inclusive. */
interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function getReminderId({ kind, record, date }: Reminder): string {
  return `${kind}:${record.id}:${date}`;
}

export function getPriceAlertId({ planId, newYen, effective }: PriceChange): string {
  return `priceRise:${planId}:${newYen}:${effective}`;
}

export function isPriceAlertId(id: string): boolean {
  return id.startsWith('priceRise:');
}

/** A usage question whose lead time overlaps the trial fires on the day after the trial. */
export function getFireTime({ kind, record, date }: Reminder): Date {
  const { trialEndDate } = record;
  const leadDate = addDays(date, -LEAD_DAY_COUNTS[kind]);
  const isDeferred = kind === 'usage' && trialEndDate !== null && leadDate <= trialEndDate;
  return toLocalDateTime(isDeferred ? addDays(trialEndDate, 1) : leadDate, REMINDER_HOUR);
}

function isInRange(date: IsoDate | null, { startDate, endDate }: DateRange): date is IsoDate {
  return date !== null && startDate <= date && date <= endDate;
}

export function listTrialWarnings(records: SubscriptionRecord[], range: DateRange): Reminder[] {
  return records.flatMap((record) => {
    const date = record.trialEndDate;
    return isInRange(date, range) && getSubscriptionState(record, date) === 'trial'
      ? { kind: 'trial', record, date }
      : [];
  });
}

export function listCancelReminders(records: SubscriptionRecord[], range: DateRange): Reminder[] {
  return records.flatMap((record) => {
    const date = record.cancelDate;
    return isInRange(date, range) ? { kind: 'cancelReminder', record, date } : [];
  });
}

/** Lists one subscription's unanswered questions, soonest first. */
export function listUsageQuestions(
  record: SubscriptionRecord,
  answers: AnswersBySubscriptionId,
  { startDate, endDate }: DateRange,
): Reminder[] {
  return listChargeDates(record, startDate, endDate)
    .filter((date) => canAskAboutUsage(record, date) && !isPeriodAnswered(answers, record.id, date))
    .map((date) => ({ kind: 'usage', record, date }));
}

/** Lists the unseen changes of the plans that are held on `today`. */
export function listPriceAlerts(
  records: SubscriptionRecord[],
  priceChanges: PriceChange[],
  today: IsoDate,
): PriceAlert[] {
  const recordsByPlanId = new Map(
    records
      .filter((record) => getSubscriptionState(record, today) !== 'cancelled')
      .map((record) => [record.planId, record]),
  );
  return priceChanges.flatMap((change) => {
    const record = recordsByPlanId.get(change.planId);
    return record && !change.seen ? { kind: 'priceRise', record, change } : [];
  });
}
