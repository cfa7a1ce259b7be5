import { useEffect, useRef } from 'react';

import type { Unsubscribe } from '../services/Unsubscribe';
import { useServices } from '../services/useServices';
import type { AppStoreState } from '../store/appStoreState';
import { useAppStore, useAppStoreApi } from '../store/useAppStore';
import { runAfterFrame } from './runAfterFrame';
import { useForegroundEffect } from './useForegroundEffect';

/** Background writes wait for onboarding, and for the user's decision about damaged data. */
function selectCanWrite({ storageStatus, data }: AppStoreState): boolean {
  return storageStatus === 'ok' && data.settings.isOnboardingComplete;
}

/** Fetches a newer catalog at most once a day, and keeps the stored prices up to date with it. */
export function useCatalogSync(): void {
  const { catalogClient } = useServices();
  const { actions, getState } = useAppStoreApi();
  const canWrite = useAppStore(selectCanWrite);
  const arePricesOutdated = useAppStore(
    ({ catalog, data }) => catalog.catalogVersion > data.settings.catalogVersion,
  );
  const cancelRefreshRef = useRef<Unsubscribe>(null);

  async function refreshCatalog(): Promise<void> {
    if (actions.startCatalogCheck()) {
      const file = await catalogClient.fetchNewerCatalog(getState().catalog.catalogVersion);
      if (file !== null) {
        actions.installCatalog(file);
      }
    }
  }

  useForegroundEffect(() => {
    cancelRefreshRef.current?.();
    cancelRefreshRef.current = runAfterFrame(() => void refreshCatalog());
  }, canWrite);
  useEffect(() => () => cancelRefreshRef.current?.(), []);

  // An app update, a fetch and a restore all leave the catalog ahead of the stored prices.
  useForegroundEffect(actions.updateCatalogPrices, canWrite && arePricesOutdated);
}
