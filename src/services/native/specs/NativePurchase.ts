import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** StoreKit 2 and Play Billing, for the Plus product only. Store errors reject. */
export interface Spec extends TurboModule {
  /** Starts `onEntitlementChange`. Native code cannot emit before JavaScript has loaded it. */
  startObserving: () => void;
  getDisplayPrice: () => Promise<string>;
  /** Resolves `purchased`, `cancelled` or `pending`. */
  purchase: () => Promise<string>;
  /** Reads the store's on-device record, which can be empty while the store is unreachable. */
  checkEntitlement: () => Promise<boolean>;
  /** Refreshes the on-device record, which may ask the user to sign in, and then reads it. */
  restoreEntitlement: () => Promise<boolean>;
  /** May repeat the current value. Android emits only true, because Play announces no refund. */
  readonly onEntitlementChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SenteiPurchase');
