import { useEffect } from 'react';

import { useServices } from '../services/useServices';
import { selectIsStorageReadable } from '../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../store/useAppStore';
import { useForegroundEffect } from './useForegroundEffect';

/** Keeps `settings.plus` equal to the store's last definite answer. */
export function useEntitlementSync(): void {
  const { purchases } = useServices();
  const { setPlus, startEntitlementUpdate } = useAppActions();
  const isStorageReadable = useAppStore(selectIsStorageReadable);

  // Google Play sends no event for a refund, so each foreground queries the store.
  useForegroundEffect(() => {
    const applyAnswer = startEntitlementUpdate();
    // A rejection means that the store has no definite answer, which changes nothing.
    purchases.isPlus().then(applyAnswer, () => undefined);
  }, isStorageReadable);

  useEffect(
    () => (isStorageReadable ? purchases.onEntitlementChange(setPlus) : undefined),
    [purchases, setPlus, isStorageReadable],
  );
}
