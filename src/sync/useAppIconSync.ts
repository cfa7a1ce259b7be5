import { useEffect } from 'react';

import { DEFAULT_SETTINGS } from '../domain/settings/settingsSchema';
import type { AppState } from '../services/AppStateService';
import { useServices } from '../services/useServices';
import { selectIsPlus, selectIsStorageReadable } from '../store/selectors/stateSelectors';
import { useAppStore, useAppStoreApi } from '../store/useAppStore';

/**
 * Corrects the device's icon when it differs from the settings, as it does after a refund.
 * A change of `iconName` does not trigger it: the picker switches the icon and shows a refusal.
 */
export function useAppIconSync(): void {
  const { appIcon, appState } = useServices();
  const store = useAppStoreApi();
  const isPlus = useAppStore(selectIsPlus);
  const isStorageReadable = useAppStore(selectIsStorageReadable);

  useEffect(() => {
    if (!isStorageReadable) {
      return;
    }
    // Android may close the app, so it waits until the user has left. iOS requires `active`.
    const requiredState = appIcon.mayCloseAppOnChange ? 'background' : 'active';

    function syncIcon(state: AppState): void {
      if (state === requiredState) {
        const { iconName } = isPlus ? store.getState().data.settings : DEFAULT_SETTINGS;
        // A refused switch is retried when the app next enters `requiredState`.
        appIcon.setIcon(iconName).catch(() => undefined);
      }
    }

    syncIcon(appState.getState());
    return appState.onChange(syncIcon);
  }, [appIcon, appState, store, isPlus, isStorageReadable]);
}
