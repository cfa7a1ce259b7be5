import type { IsoDate } from '../dates/dateSchemas';
import type { Subscription } from '../subscriptions/subscriptionSchema';
import { canAskAboutUsage } from '../usage/usageQuestions';
import type { NotificationSubject } from './notificationSchema';

export type TapTarget =
  { kind: 'home' } | { kind: 'usageSheet' | 'trialSheet' | 'detail'; subscriptionId: string };

const HOME: TapTarget = { kind: 'home' };

/** `subscription` is the subject's, or null if it has none or has been deleted. */
export function getTapTarget(
  { kind, date }: NotificationSubject,
  subscription: Subscription | null,
  today: IsoDate,
): TapTarget {
  if (subscription === null || date === null) {
    return HOME;
  }
  const subscriptionId = subscription.id;
  if (kind === 'usage' && subscription.nextChargeDate === date) {
    return canAskAboutUsage(subscription, today) ? { kind: 'usageSheet', subscriptionId } : HOME;
  }
  if (kind === 'trial' && subscription.state === 'trial') {
    return { kind: 'trialSheet', subscriptionId };
  }
  return kind === 'cancelReminder' && today <= date ? { kind: 'detail', subscriptionId } : HOME;
}
