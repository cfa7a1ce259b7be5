import { calculateTotalSaved, sortReviewEvents } from '../../domain/history/reviewEvents';
import { calculateMonthlyDifference, listMonthSeries } from '../../domain/history/snapshots';
import type { AppStoreState } from '../appStoreState';
import { createSelector } from './createSelector';
import { selectToday } from './stateSelectors';
import { selectMonthlyTotal } from './subscriptionSelectors';

const selectSnapshots = (state: AppStoreState) => state.data.monthlySnapshots;
const selectStoredEvents = (state: AppStoreState) => state.data.reviewEvents;

export const selectMonthlyDifference = createSelector(
  [selectSnapshots, selectMonthlyTotal, selectToday],
  calculateMonthlyDifference,
);

export const selectMonthSeries = createSelector(
  [selectSnapshots, selectMonthlyTotal, selectToday],
  listMonthSeries,
);

/** Latest first. */
export const selectReviewEvents = createSelector([selectStoredEvents], sortReviewEvents);

export const selectTotalSaved = createSelector([selectStoredEvents], calculateTotalSaved);
