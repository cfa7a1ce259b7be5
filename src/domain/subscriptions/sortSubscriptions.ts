import type { Catalog } from '../catalog/indexCatalog';
import { compareChronologically } from '../dates/calendar';
import type { Language, SortOrder } from '../settings/settingsSchema';
import { getDisplayName } from './displayNames';
import type { Subscription } from './subscriptionSchema';
import { getMonthlyEquivalent } from './totals';

/** Soonest first. Subscriptions without a next charge come last. */
export function compareByNextCharge(first: Subscription, second: Subscription): number {
  if (first.nextChargeDate === null || second.nextChargeDate === null) {
    return Number(first.nextChargeDate === null) - Number(second.nextChargeDate === null);
  }
  return compareChronologically(first.nextChargeDate, second.nextChargeDate);
}

/** Highest monthly equivalent first. */
export function compareByPrice(first: Subscription, second: Subscription): number {
  return getMonthlyEquivalent(second) - getMonthlyEquivalent(first);
}

/** Latest `cancelDate` first. */
export function compareByCancelDate(first: Subscription, second: Subscription): number {
  return compareChronologically(second.cancelDate ?? '', first.cancelDate ?? '');
}

/** Returns a sorted copy. Ties keep the order of `subscriptions`. */
export function sortSubscriptions(
  subscriptions: Subscription[],
  sortOrder: SortOrder,
  catalog: Catalog,
  language: Language,
): Subscription[] {
  if (sortOrder !== 'name') {
    return [...subscriptions].sort(sortOrder === 'price' ? compareByPrice : compareByNextCharge);
  }
  const collator = new Intl.Collator(language);
  return subscriptions
    .map((subscription) => ({
      subscription,
      name: getDisplayName(subscription, catalog, language),
    }))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ subscription }) => subscription);
}
