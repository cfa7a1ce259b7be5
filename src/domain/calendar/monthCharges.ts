import { groupBy, sumBy } from '../collections';
import {
  compareChronologically,
  getDateInMonth,
  getLastDateOfMonth,
  toIsoDate,
} from '../dates/calendar';
import { listChargeDates } from '../dates/chargeSchedule';
import type { IsoDate, MonthKey } from '../dates/dateSchemas';
import type { ReviewEvent } from '../history/historySchema';
import { isInTrialPeriod } from '../subscriptions/resolveSubscription';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';

/** One payment of `record.priceYen`. */
export interface Charge {
  record: SubscriptionRecord;
  date: IsoDate;
  isFirstAfterTrial: boolean;
}

/** Every list is ordered by date, then by descending price. */
export interface MonthCharges {
  /** The charges before today. */
  pastCharges: Charge[];
  /** The charges from today on. */
  upcomingCharges: Charge[];
  chargesByDate: Map<IsoDate, Charge[]>;
}

interface MonthChargesInput {
  records: SubscriptionRecord[];
  reviewEvents: ReviewEvent[];
  month: MonthKey;
  today: IsoDate;
}

export function sumCharges(charges: Charge[]): number {
  return sumBy(charges, ({ record }) => record.priceYen);
}

/** A record stores only its current price, so the amount of such a charge is unknown. */
function isBeforePlanChange({ record, date }: Charge): boolean {
  return record.planChangedAt !== null && date < toIsoDate(record.planChangedAt);
}

/** A charge day that is picked after the trial can put the anchor inside it. */
function isBeforeTrialEnd({ record, date }: Charge): boolean {
  return record.trialEndDate !== null && date < record.trialEndDate;
}

/** Resuming clears `cancelDate`, so the event is the only record of the cancelled period. */
function isInCancelledPeriod(date: IsoDate, { at, resumedAt }: ReviewEvent): boolean {
  return resumedAt !== null && toIsoDate(at) <= date && date < toIsoDate(resumedAt);
}

function createCharge(record: SubscriptionRecord, date: IsoDate, today: IsoDate): Charge {
  // An edit after the trial can move the anchor, which is then no longer the first charge.
  const isAnchorFromTrial =
    record.billingAnchorDate === record.trialEndDate || isInTrialPeriod(record, today);
  return {
    record,
    date,
    isFirstAfterTrial: isAnchorFromTrial && date === record.billingAnchorDate,
  };
}

function compareCharges(first: Charge, second: Charge): number {
  return (
    compareChronologically(first.date, second.date) ||
    second.record.priceYen - first.record.priceYen
  );
}

/** Lists the charges of `month`, omitting past ones that the stored data cannot confirm. */
export function listMonthCharges(input: MonthChargesInput): MonthCharges {
  const { records, reviewEvents, month, today } = input;
  const firstDate = getDateInMonth(month, 1);
  const lastDate = getLastDateOfMonth(month);
  const eventsBySubscriptionId = groupBy(reviewEvents, (event) => event.subscriptionId);

  function isConfirmed(charge: Charge): boolean {
    const events = eventsBySubscriptionId.get(charge.record.id) ?? [];
    return (
      !isBeforePlanChange(charge) &&
      !isBeforeTrialEnd(charge) &&
      !events.some((event) => isInCancelledPeriod(charge.date, event))
    );
  }

  const charges = records
    .flatMap((record) =>
      listChargeDates(record, firstDate, lastDate).map((date) => createCharge(record, date, today)),
    )
    .sort(compareCharges);
  const pastCharges = charges.filter((charge) => charge.date < today && isConfirmed(charge));
  const upcomingCharges = charges.filter((charge) => charge.date >= today);
  const chargesByDate = groupBy([...pastCharges, ...upcomingCharges], (charge) => charge.date);
  return { pastCharges, upcomingCharges, chargesByDate };
}
