import { addDays, toIsoDate, toLocalDateTime } from '../dates/calendar';
import type { IsoDate } from '../dates/dateSchemas';
import { getSubscriptionState, isInTrialPeriod } from '../subscriptions/resolveSubscription';
import { compareByNextCharge, compareByPrice } from '../subscriptions/sortSubscriptions';
import type { Subscription, SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import type { AnswersBySubscriptionId } from './usageAnswers';
import type { UsageAnswer } from './usageSchema';

/** A question is due from this many days before a charge. */
export const QUESTION_LEAD_DAY_COUNT = 3;

/** An answer describes current usage for this many days. */
const ANSWER_VALIDITY_DAY_COUNT = 31;

/** True if `record` can have a due question on `date`: it is active and its trial is over. */
export function canAskAboutUsage(record: SubscriptionRecord, date: IsoDate): boolean {
  return getSubscriptionState(record, date) === 'active' && !isInTrialPeriod(record, date);
}

/** True if the charge on `chargeDate` has an answer that was given at most 31 days before it. */
export function isPeriodAnswered(
  answersBySubscriptionId: AnswersBySubscriptionId,
  subscriptionId: string,
  chargeDate: IsoDate,
): boolean {
  const answer = answersBySubscriptionId
    .get(subscriptionId)
    ?.find(({ askedFor }) => askedFor === chargeDate);
  return (
    answer !== undefined &&
    toIsoDate(answer.answeredAt) >= addDays(chargeDate, -ANSWER_VALIDITY_DAY_COUNT)
  );
}

/** Lists the subscriptions whose question is due, soonest charge first. */
export function listDueQuestions(
  subscriptions: Subscription[],
  answersBySubscriptionId: AnswersBySubscriptionId,
  today: IsoDate,
): Subscription[] {
  const lastChargeDate = addDays(today, QUESTION_LEAD_DAY_COUNT);
  return subscriptions
    .filter(
      (subscription) =>
        subscription.nextChargeDate !== null &&
        subscription.nextChargeDate <= lastChargeDate &&
        canAskAboutUsage(subscription, today) &&
        !isPeriodAnswered(answersBySubscriptionId, subscription.id, subscription.nextChargeDate),
    )
    .sort(compareByNextCharge);
}

/** Lists the active subscriptions without an answer in the last 31 days, most expensive first. */
export function listCheckInQueue(
  subscriptions: Subscription[],
  latestAnswers: ReadonlyMap<string, UsageAnswer>,
  today: IsoDate,
): Subscription[] {
  const validFrom = toLocalDateTime(addDays(today, -ANSWER_VALIDITY_DAY_COUNT), 0).toISOString();
  return subscriptions
    .filter(({ id, state }) => {
      const answer = latestAnswers.get(id);
      return state === 'active' && (answer === undefined || answer.answeredAt < validFrom);
    })
    .sort(compareByPrice);
}
