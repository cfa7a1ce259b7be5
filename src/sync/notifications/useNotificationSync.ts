import { useEffect, useReducer, useState } from 'react';

import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { createSelector } from '../../store/selectors/createSelector';
import { selectPriceChanges } from '../../store/selectors/priceChangeSelectors';
import {
  selectCatalog,
  selectRecords,
  selectSettings,
  selectToday,
  selectUsageAnswers,
} from '../../store/selectors/stateSelectors';
import { useAppStore, useAppStoreApi } from '../../store/useAppStore';
import { runAfterFrame } from '../runAfterFrame';
import { useForegroundEffect } from '../useForegroundEffect';
import { createNotificationSynchronizer } from './createNotificationSynchronizer';

// `scheduledNotifications` is left out, so that a run's own write does not start another run.
const selectPlanInputs = createSelector(
  [
    selectRecords,
    selectUsageAnswers,
    selectSettings,
    selectCatalog,
    selectToday,
    selectPriceChanges,
    (state) => state.notificationPermission,
    (state) => state.storageStatus,
  ],
  (...inputs) => inputs,
);

/** Keeps the device's notifications and the store's permission up to date. */
export function useNotificationSync(): void {
  const services = useServices();
  const store = useAppStoreApi();
  const localization = useLocalization();
  const planInputs = useAppStore(selectPlanInputs);
  const [synchronizer] = useState(() => createNotificationSynchronizer(services, store));
  const [foregroundCount, countForeground] = useReducer((count: number) => count + 1, 0);

  useForegroundEffect(() => {
    synchronizer.requestDeviceCheck();
    countForeground();
  });

  useEffect(
    () => runAfterFrame(() => void synchronizer.syncNotifications(localization)),
    [synchronizer, localization, planInputs, foregroundCount],
  );
}
