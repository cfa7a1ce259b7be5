import type { BudgetResult } from '../../domain/budget/rebuildBudget';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';

export type BudgetSection = 'all' | 'kept' | 'stays' | 'switches' | 'dropped';

export interface BudgetEntry {
  subscription: Subscription;
  section: BudgetSection;
  targetPlanId: string | null;
}

export type BudgetListRow =
  | { kind: 'header'; key: BudgetSection }
  | ({ kind: 'subscription'; key: string; isFirst: boolean; isLast: boolean } & BudgetEntry);

const SECTION_ORDER: BudgetSection[] = ['all', 'kept', 'stays', 'switches', 'dropped'];

/** Assigns each subscription to its section. A null `result` means that no budget is set. */
export function listBudgetEntries(
  subscriptions: Subscription[],
  result: BudgetResult | null,
): BudgetEntry[] {
  if (result === null) {
    return subscriptions.map((subscription) => ({
      subscription,
      section: 'all',
      targetPlanId: null,
    }));
  }
  if (result.kind === 'shortfall') {
    const keptIds = new Set(result.keptSubscriptionIds);
    return subscriptions
      .filter(({ id }) => keptIds.has(id))
      .map((subscription) => ({ subscription, section: 'kept', targetPlanId: null }));
  }
  const droppedIds = new Set(result.droppedSubscriptionIds);
  const targetPlanIds = new Map(
    result.planSwitches.map(({ subscriptionId, targetPlanId }) => [subscriptionId, targetPlanId]),
  );
  return subscriptions.map((subscription) => {
    const targetPlanId = targetPlanIds.get(subscription.id) ?? null;
    if (droppedIds.has(subscription.id)) {
      return { subscription, section: 'dropped', targetPlanId };
    }
    return { subscription, section: targetPlanId === null ? 'stays' : 'switches', targetPlanId };
  });
}

/** Flattens the non-empty sections. A row keeps its key, and so its view, when it changes section. */
export function buildBudgetRows(entries: BudgetEntry[]): BudgetListRow[] {
  return SECTION_ORDER.flatMap((section) => {
    const sectionEntries = entries.filter((entry) => entry.section === section);
    const rows = sectionEntries.map<BudgetListRow>((entry, index) => ({
      ...entry,
      kind: 'subscription',
      key: entry.subscription.id,
      isFirst: index === 0,
      isLast: index === sectionEntries.length - 1,
    }));
    return rows.length === 0 ? [] : [{ kind: 'header', key: section }, ...rows];
  });
}
