import type { StoredData } from '../data/dataSchema';
import type { IsoDate } from '../dates/dateSchemas';
import { getSubscriptionState } from '../subscriptions/resolveSubscription';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { type Catalog, findPlan } from './indexCatalog';
import type { PriceChange } from './priceChangeSchema';

type PriceDifference = Pick<PriceChange, 'planId' | 'oldYen' | 'newYen'>;

function findPriceDifference(
  record: SubscriptionRecord,
  catalog: Catalog,
  today: IsoDate,
): PriceDifference | null {
  const plan = findPlan(catalog, record.planId);
  const oldYen = record.catalogPriceYen;
  // Prices for different cycles are not comparable.
  if (plan?.cycle !== record.cycle || oldYen === null || oldYen === plan.priceYen) {
    return null;
  }
  return getSubscriptionState(record, today) === 'cancelled'
    ? null
    : { planId: plan.id, oldYen, newYen: plan.priceYen };
}

/** Moves the subscriptions to the prices of `catalog` and adds one price change per plan. */
function updatePrices(data: StoredData, catalog: Catalog, today: IsoDate): StoredData {
  const changesByPlanId = new Map<string, PriceChange>();
  const subscriptions = data.subscriptions.map((record) => {
    const difference = findPriceDifference(record, catalog, today);
    if (difference === null) {
      return record;
    }
    const { planId, oldYen, newYen } = difference;
    // Without Plus there is no notice to dismiss.
    const seen = !data.settings.plus;
    changesByPlanId.set(planId, { ...difference, effective: catalog.publishedDate, seen });
    const priceYen = record.priceYen === oldYen ? newYen : record.priceYen;
    return { ...record, priceYen, catalogPriceYen: newYen };
  });

  if (changesByPlanId.size === 0) {
    return data;
  }

  const recordedPrices = new Map(data.priceChanges.map(({ planId, newYen }) => [planId, newYen]));
  const newChanges = [...changesByPlanId.values()].filter(
    ({ planId, newYen }) => recordedPrices.get(planId) !== newYen,
  );
  return { ...data, subscriptions, priceChanges: [...data.priceChanges, ...newChanges] };
}

/** Returns `data` itself unless `catalog` is newer than `settings.catalogVersion`. */
export function applyCatalogPrices(data: StoredData, catalog: Catalog, today: IsoDate): StoredData {
  const { catalogVersion } = catalog;
  return catalogVersion > data.settings.catalogVersion
    ? updatePrices({ ...data, settings: { ...data.settings, catalogVersion } }, catalog, today)
    : data;
}

/** Updates the records that were cancelled, deleted or on another plan when `catalog` was applied. */
export function applyMissedPriceChanges(
  data: StoredData,
  catalog: Catalog,
  today: IsoDate,
): StoredData {
  const isCatalogApplied = catalog.catalogVersion === data.settings.catalogVersion;
  return isCatalogApplied ? updatePrices(data, catalog, today) : data;
}

export function markPriceChangesSeen(
  data: StoredData,
  isMatch: (change: PriceChange) => boolean,
): StoredData {
  const priceChanges = data.priceChanges.map((change) =>
    isMatch(change) ? { ...change, seen: true } : change,
  );
  return { ...data, priceChanges };
}

/** Latest first. */
export function listPlanPriceChanges(changes: PriceChange[], planId: string | null): PriceChange[] {
  return changes.filter((change) => change.planId === planId).reverse();
}

/** The amount in yen by which the price rose. Negative for a fall. */
export function getPriceIncrease({ oldYen, newYen }: PriceChange): number {
  return newYen - oldYen;
}
