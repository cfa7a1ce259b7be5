import { createStore, type StoreApi } from 'zustand/vanilla';

import { indexCatalog } from '../domain/catalog/indexCatalog';
import { toIsoDate } from '../domain/dates/calendar';
import { refreshSnapshots } from '../domain/history/snapshots';
import type { AppServices } from '../services/AppServices';
import { type ActionContext, createActionContext } from './actionContext';
import { createBackupActions } from './actions/backupActions';
import { createCancellationActions } from './actions/cancellationActions';
import { createCatalogActions } from './actions/catalogActions';
import { createDeviceActions } from './actions/deviceActions';
import { createEntitlementActions } from './actions/entitlementActions';
import { createNotificationActions } from './actions/notificationActions';
import { createReviewActions } from './actions/reviewActions';
import { createSettingsActions } from './actions/settingsActions';
import { createStorageActions } from './actions/storageActions';
import { createSubscriptionActions } from './actions/subscriptionActions';
import type { AppStoreState } from './appStoreState';
import { loadCatalog, loadData } from './persistence';

function createActions(context: ActionContext) {
  return {
    ...createBackupActions(context),
    ...createCancellationActions(context),
    ...createCatalogActions(context),
    ...createDeviceActions(context),
    ...createEntitlementActions(context),
    ...createNotificationActions(context),
    ...createReviewActions(context),
    ...createSettingsActions(context),
    ...createStorageActions(context),
    ...createSubscriptionActions(context),
  };
}

export type AppActions = ReturnType<typeof createActions>;

export interface AppStore extends StoreApi<AppStoreState> {
  actions: AppActions;
}

export function createAppStore({
  storage,
  clock,
  bundledCatalog,
}: Pick<AppServices, 'storage' | 'clock' | 'bundledCatalog'>): AppStore {
  const today = toIsoDate(clock.getNow());
  const { data, storageStatus } = loadData(storage);
  const store = createStore<AppStoreState>(() => ({
    // The completed snapshots follow from the stored data, so they can wait for the next write.
    data: refreshSnapshots(data, today),
    today,
    catalog: indexCatalog(loadCatalog(storage, bundledCatalog)),
    storageStatus,
    hasWriteFailed: false,
    notificationPermission: null,
  }));
  return { ...store, actions: createActions(createActionContext(store, storage, clock)) };
}
