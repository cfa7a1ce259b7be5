import type { CatalogPlan } from '../catalog/catalogSchema';
import { getMonthlyEquivalent, type Price } from '../subscriptions/totals';

const MIN_SHARE_COUNT = 2;

export interface FamilyShareOption {
  /** The number of people who split the bill, the user included. */
  shareCount: number;
  /** The monthly equivalent of the user's share. */
  monthlyYen: number;
  savingYenMonthly: number;
}

/** Returns what each of `shareCount` people pays for `plan` each cycle. */
export function getSharePrice(plan: CatalogPlan, shareCount: number): Price {
  return { priceYen: Math.round(plan.priceYen / shareCount), cycle: plan.cycle };
}

export function getFamilyShareOption(
  plan: CatalogPlan,
  currentPrice: Price,
  shareCount: number,
): FamilyShareOption {
  const monthlyYen = getMonthlyEquivalent(getSharePrice(plan, shareCount));
  return {
    shareCount,
    monthlyYen,
    savingYenMonthly: getMonthlyEquivalent(currentPrice) - monthlyYen,
  };
}

/** Lists the ways to split `plan` that cost less than `currentPrice`, fewest people first. */
export function listFamilyShareOptions(
  plan: CatalogPlan,
  currentPrice: Price,
): FamilyShareOption[] {
  const options: FamilyShareOption[] = [];
  for (let shareCount = MIN_SHARE_COUNT; shareCount <= plan.seats; shareCount += 1) {
    const option = getFamilyShareOption(plan, currentPrice, shareCount);
    if (option.savingYenMonthly > 0) {
      options.push(option);
    }
  }
  return options;
}
