import { type Catalog, findPlan, findService } from '../catalog/indexCatalog';
import type { Language } from '../settings/settingsSchema';
import type { SubscriptionRecord } from './subscriptionSchema';

/** A subscription or a review event. */
interface NamedRow {
  serviceId: string | null;
  savedName: string;
  customName?: string | null;
}

/** Returns the name of a catalog service or plan in `language`. */
export function getLocalizedName(
  entry: { name: string; nameJa: string },
  language: Language,
): string {
  return language === 'ja' ? entry.nameJa : entry.name;
}

export function getDisplayName(row: NamedRow, catalog: Catalog, language: Language): string {
  const service = findService(catalog, row.serviceId);
  return row.customName ?? (service === null ? row.savedName : getLocalizedName(service, language));
}

/** Returns null for a subscription that never had a catalog plan. */
export function getPlanDisplayName(
  record: SubscriptionRecord,
  catalog: Catalog,
  language: Language,
): string | null {
  const plan = findPlan(catalog, record.planId);
  return plan === null ? record.savedPlanName : getLocalizedName(plan, language);
}
