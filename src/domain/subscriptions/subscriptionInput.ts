import type { CatalogPlan, CatalogService } from '../catalog/catalogSchema';
import type { IsoDate } from '../dates/dateSchemas';
import type { Language } from '../settings/settingsSchema';
import type { BillingProvider, Category, Cycle, Route } from './subscriptionSchema';

/** `language` selects the names that the record keeps in case the catalog drops the entry. */
export type ProductInput =
  | { kind: 'catalog'; service: CatalogService; plan: CatalogPlan; language: Language }
  | { kind: 'manual'; name: string; category: Category; cycle: Cycle };

/** A monthly plan's charge day (1 to 31), or the full date of a charge. */
export type ChargeInput = { day: number } | { date: IsoDate };

/** The validated values of the add, manual entry and edit forms. */
export interface SubscriptionInput {
  product: ProductInput;
  /** What the user pays each cycle: the plan's price unless they typed their own. */
  priceYen: number;
  /**
   * Null if the user did not set the field. A new subscription is then first charged on
   * `trialEndDate`, or today without a trial; an edited one keeps its schedule.
   */
  charge: ChargeInput | null;
  route: Route;
  /** Ignored unless it bills through `route`. */
  billingProvider: BillingProvider | null;
  cancelUrl: string | null;
  trialEndDate: IsoDate | null;
}
