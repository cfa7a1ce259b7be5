import type { Unsubscribe } from './Unsubscribe';

interface PlusProduct {
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed' | 'pending';
export type RestoreResult = 'restored' | 'nothing' | 'failed';

/** No method has a timeout. The app state is not `active` while the store's sheet is open. */
export interface PurchaseService {
  /** Rejects if the store is unreachable or does not sell the product. */
  getProduct: () => Promise<PlusProduct>;
  buy: () => Promise<PurchaseResult>;
  restore: () => Promise<RestoreResult>;
  /** Resolves only with the store's definite answer, and rejects when it has none. */
  isPlus: () => Promise<boolean>;
  /** Reports a purchase or refund that completes outside `buy` and `restore`. */
  onEntitlementChange: (handler: (isPlus: boolean) => void) => Unsubscribe;
}
