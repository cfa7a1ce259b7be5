import { listPriceAlerts } from '../../domain/notifications/reminders';
import type { AppStoreState } from '../appStoreState';
import { createSelector } from './createSelector';
import { selectIsPlus, selectRecords, selectToday } from './stateSelectors';

export const selectPriceChanges = (state: AppStoreState) => state.data.priceChanges;

/** The unseen changes of held plans, latest first. Empty without Plus. */
export const selectPriceAlerts = createSelector(
  [selectIsPlus, selectRecords, selectPriceChanges, selectToday],
  (isPlus, records, changes, today) =>
    isPlus ? listPriceAlerts(records, changes, today).reverse() : [],
);
