import { countDaysBetween, toIsoDate } from '../dates/calendar';
import { getPreviousChargeDate } from '../dates/chargeSchedule';
import type { IsoDate } from '../dates/dateSchemas';
import type { Subscription } from './subscriptionSchema';

export interface BillingPeriod {
  /** The previous charge date or, before the first known charge, the day the record was added. */
  startDate: IsoDate;
  /** The cancellation date if there is one, otherwise the next charge date. */
  endDate: IsoDate;
  /** How much of the period has passed, from 0 to 1. */
  elapsedFraction: number;
}

/** Returns the period that `today` falls in. `subscription` must not be cancelled. */
export function getBillingPeriod(subscription: Subscription, today: IsoDate): BillingPeriod {
  const startDate = getPreviousChargeDate(subscription, today) ?? toIsoDate(subscription.createdAt);
  const endDate = subscription.cancelDate ?? subscription.nextChargeDate ?? today;
  const dayCount = countDaysBetween(startDate, endDate);
  const elapsedFraction = dayCount > 0 ? countDaysBetween(startDate, today) / dayCount : 1;
  return { startDate, endDate, elapsedFraction };
}
