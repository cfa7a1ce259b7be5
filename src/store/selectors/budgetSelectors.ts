import { listBudgetRecords } from '../../domain/budget/budgetItems';
import { sumBy } from '../../domain/collections';
import { compareByPrice } from '../../domain/subscriptions/sortSubscriptions';
import { getMonthlyEquivalent } from '../../domain/subscriptions/totals';
import { createSelector } from './createSelector';
import { selectToday } from './stateSelectors';
import { selectSubscriptions } from './subscriptionSelectors';

/** The subscriptions that a budget covers, most expensive first. */
export const selectBudgetSubscriptions = createSelector(
  [selectSubscriptions, selectToday],
  (subscriptions, today) => listBudgetRecords(subscriptions, today).sort(compareByPrice),
);

/** Unlike Home's total, it includes trials and excludes subscriptions that are ending. */
export const selectBudgetTotal = createSelector([selectBudgetSubscriptions], (subscriptions) =>
  sumBy(subscriptions, getMonthlyEquivalent),
);
