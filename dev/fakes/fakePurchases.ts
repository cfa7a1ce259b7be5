import type { PurchaseResult, PurchaseService } from '../../src/services/PurchaseService';
import { type DeviceState, type FakeDevice, subscribeToValue } from './fakeDevice';
import type { FakeSystemUi } from './fakeSystemUi';

const DISPLAY_PRICE = '¥480';

export interface FakePurchases extends PurchaseService {
  /** While `hanging`, no call settles. Waiting calls resume when the connection changes. */
  setConnection: (connection: DeviceState['storeConnection']) => void;
  /** What the payment sheet ends with. */
  setOutcome: (outcome: PurchaseResult) => void;
  /** Changes the store account's ownership with no event, so that only a query finds it. */
  setOwned: (isOwned: boolean) => void;
  /** Completes a pending or out-of-app purchase and reports it. */
  completePurchase: () => void;
  /** Revokes the purchase and reports it. */
  refund: () => void;
}

export function createFakePurchases(device: FakeDevice, systemUi: FakeSystemUi): FakePurchases {
  const entitlementHandlers = new Set<(isPlus: boolean) => void>();

  const isOwned = () => device.getState().plusOwnership === 'owned';

  function setOwned(isNowOwned: boolean): void {
    device.setState({ plusOwnership: isNowOwned ? 'owned' : 'notOwned' });
  }

  function reportEntitlement(isPlus: boolean): void {
    setOwned(isPlus);
    entitlementHandlers.forEach((handler) => handler(isPlus));
  }

  /** Resolves true if the store is reachable. */
  async function connectToStore(): Promise<boolean> {
    if (device.getState().storeConnection === 'hanging') {
      await new Promise<void>((resolve) => {
        const unsubscribe = subscribeToValue(
          device,
          (state) => state.storeConnection,
          () => {
            unsubscribe();
            resolve();
          },
        );
      });
    }
    return device.getState().storeConnection === 'online';
  }

  async function requireConnection(): Promise<void> {
    if (!(await connectToStore())) {
      throw new Error('The store is unreachable');
    }
  }

  function finishPayment(): PurchaseResult {
    const { purchaseOutcome } = device.getState();
    if (purchaseOutcome === 'purchased') {
      setOwned(true);
    } else if (purchaseOutcome === 'pending') {
      device.setState({ plusOwnership: 'pending' });
    }
    return purchaseOutcome;
  }

  return {
    async getProduct() {
      await requireConnection();
      return { displayPrice: DISPLAY_PRICE };
    },
    async buy() {
      if (!(await connectToStore())) {
        return 'failed';
      }
      return isOwned() ? 'purchased' : systemUi.present(finishPayment);
    },
    async restore() {
      if (!(await connectToStore())) {
        return 'failed';
      }
      return isOwned() ? 'restored' : 'nothing';
    },
    async isPlus() {
      await requireConnection();
      return isOwned();
    },
    onEntitlementChange(handler) {
      entitlementHandlers.add(handler);
      return () => entitlementHandlers.delete(handler);
    },
    setConnection: (storeConnection) => device.setState({ storeConnection }),
    setOutcome: (purchaseOutcome) => device.setState({ purchaseOutcome }),
    setOwned,
    completePurchase: () => reportEntitlement(true),
    refund: () => reportEntitlement(false),
  };
}
