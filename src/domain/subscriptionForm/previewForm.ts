import { getDayOfMonth } from '../dates/calendar';
import { getRenewalDate } from '../dates/chargeSchedule';
import type { IsoDate } from '../dates/dateSchemas';
import { parseYenInput } from '../input/parseYenInput';
import { resolveSubscription } from '../subscriptions/resolveSubscription';
import {
  createSubscriptionRecord,
  editSubscriptionRecord,
} from '../subscriptions/subscriptionRecords';
import { calculateMonthlyTotal, getMonthlyEquivalent } from '../subscriptions/totals';
import { type FormEnvironment, type FormValues, toSubscriptionInput } from './formSchema';

export interface FormPreview {
  /** The first charge date on or after today, ignoring a cancellation. */
  renewalDate: IsoDate;
  /** Null if a cancellation prevents the charge. */
  nextChargeDate: IsoDate | null;
  chargeDay: number;
  isTrial: boolean;
  /** The monthly total after saving, with a trial at its paid price. Null if the price is invalid. */
  totalYen: number | null;
}

/**
 * Describes the result of saving `values`, which may be incomplete or invalid.
 * `otherTotalYen` is the monthly total of every other subscription.
 */
export function previewForm(
  values: FormValues,
  otherTotalYen: number,
  environment: FormEnvironment,
): FormPreview {
  const { record, today } = environment;
  const priceYen = parseYenInput(values.price);
  const input = toSubscriptionInput(
    { ...values, price: priceYen ?? 0, cancelUrl: null },
    environment,
  );
  // The draft is never stored, so its id and timestamps are arbitrary.
  const time = { today, now: `${today}T00:00:00.000Z` };
  const draft = resolveSubscription(
    record === null
      ? createSubscriptionRecord(input, 'draft', time)
      : editSubscriptionRecord(record, input, time),
    today,
  );

  const isTrial = draft.state === 'trial';
  const draftYen = isTrial ? getMonthlyEquivalent(draft) : calculateMonthlyTotal([draft], today);
  const renewalDate = getRenewalDate(draft, today);
  // Google Play does not return to the anchor's day after a short month.
  const chargeDayDate = draft.billingProvider === 'google' ? renewalDate : draft.billingAnchorDate;

  return {
    renewalDate,
    nextChargeDate: draft.nextChargeDate,
    chargeDay: getDayOfMonth(chargeDayDate),
    isTrial,
    totalYen: priceYen === null ? null : otherTotalYen + draftYen,
  };
}
