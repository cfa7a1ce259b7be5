import type { PurchaseResult, PurchaseService, RestoreResult } from '../PurchaseService';
import NativePurchase from './specs/NativePurchase';

async function buyPlus(): Promise<PurchaseResult> {
  try {
    const outcome = await NativePurchase.purchase();
    return outcome === 'purchased' || outcome === 'cancelled' || outcome === 'pending'
      ? outcome
      : 'failed';
  } catch {
    return 'failed';
  }
}

async function restorePlus(): Promise<RestoreResult> {
  try {
    return (await NativePurchase.restoreEntitlement()) ? 'restored' : 'nothing';
  } catch {
    return 'failed';
  }
}

async function checkPlus(): Promise<boolean> {
  if (await NativePurchase.checkEntitlement()) {
    return true;
  }
  // An empty on-device record is definite only while the store is reachable. The price request
  // rejects otherwise, and the second read includes a purchase that completed during it.
  await NativePurchase.getDisplayPrice();
  return NativePurchase.checkEntitlement();
}

export function createPurchaseService(): PurchaseService {
  NativePurchase.startObserving();

  return {
    getProduct: async () => ({ displayPrice: await NativePurchase.getDisplayPrice() }),
    buy: buyPlus,
    restore: restorePlus,
    isPlus: checkPlus,
    onEntitlementChange: (handler) => {
      const subscription = NativePurchase.onEntitlementChange(handler);
      return () => {
        subscription.remove();
      };
    },
  };
}
