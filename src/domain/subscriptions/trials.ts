import { addDays, compareChronologically } from '../dates/calendar';
import type { IsoDate } from '../dates/dateSchemas';
import type { Subscription, SubscriptionRecord } from './subscriptionSchema';
import { calculateMonthlyTotal, getMonthlyEquivalent } from './totals';

const TRIAL_BANNER_DAY_COUNT = 7;

export type TrialSubscription = Subscription & { state: 'trial'; trialEndDate: IsoDate };

export function isTrial(subscription: Subscription): subscription is TrialSubscription {
  return subscription.state === 'trial';
}

/** Lists the undecided trials that end within `TRIAL_BANNER_DAY_COUNT` days, soonest first. */
export function listEndingTrials(
  subscriptions: Subscription[],
  today: IsoDate,
): TrialSubscription[] {
  const lastEndDate = addDays(today, TRIAL_BANNER_DAY_COUNT);
  return subscriptions
    .filter(isTrial)
    .filter((trial) => trial.trialEndDate <= lastEndDate)
    .sort((first, second) => compareChronologically(first.trialEndDate, second.trialEndDate));
}

/** Returns the last date on which a cancellation is sure to precede the first charge. */
export function getLastSafeCancelDate(trialEndDate: IsoDate): IsoDate {
  return addDays(trialEndDate, -1);
}

/** Returns the monthly total on `today` if the user chose to continue `trial` as a paid plan. */
export function calculateTotalWithTrial(
  records: SubscriptionRecord[],
  trial: TrialSubscription,
  today: IsoDate,
): number {
  return calculateMonthlyTotal(records, today) + getMonthlyEquivalent(trial);
}
