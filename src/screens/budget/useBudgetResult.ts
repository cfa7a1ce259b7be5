import { useMemo } from 'react';

import { type BudgetResult, rebuildBudget } from '../../domain/budget/rebuildBudget';
import {
  selectCatalog,
  selectRecords,
  selectStatus,
  selectToday,
  selectUsageAnswers,
} from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';

/** Returns null while `budgetYen` is null. */
export function useBudgetResult(budgetYen: number | null): BudgetResult | null {
  const records = useAppStore(selectRecords);
  const usageAnswers = useAppStore(selectUsageAnswers);
  const catalog = useAppStore(selectCatalog);
  const status = useAppStore(selectStatus);
  const today = useAppStore(selectToday);

  return useMemo(
    () =>
      budgetYen === null
        ? null
        : rebuildBudget({ records, usageAnswers, catalog, status, today, budgetYen }),
    [records, usageAnswers, catalog, status, today, budgetYen],
  );
}
