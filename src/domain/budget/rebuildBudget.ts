import type { Catalog } from '../catalog/indexCatalog';
import { sumBy } from '../collections';
import type { IsoDate } from '../dates/dateSchemas';
import type { Status } from '../settings/settingsSchema';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { getMonthlyEquivalent } from '../subscriptions/totals';
import { findLatestAnswers } from '../usage/usageAnswers';
import type { UsageAnswer } from '../usage/usageSchema';
import {
  type BudgetItem,
  compareByRank,
  createBudgetItem,
  listBudgetRecords,
  type PlanChoice,
} from './budgetItems';

interface BudgetInput {
  records: SubscriptionRecord[];
  usageAnswers: UsageAnswer[];
  catalog: Catalog;
  status: Status;
  today: IsoDate;
  budgetYen: number;
}

interface BudgetShortfall {
  kind: 'shortfall';
  shortfallYen: number;
  keptSubscriptionIds: string[];
}

export interface BudgetPlan {
  kind: 'withinBudget';
  totalYen: number;
  droppedSubscriptionIds: string[];
  planSwitches: { subscriptionId: string; targetPlanId: string }[];
}

export type BudgetResult = BudgetShortfall | BudgetPlan;

/** Keep items and free items are never dropped or switched. */
function isFixed(record: SubscriptionRecord): boolean {
  return record.keep || getMonthlyEquivalent(record) === 0;
}

/** Returns the choice of each item that stays within `availableYen`. The others are dropped. */
function allocateBudget(
  rankedItems: BudgetItem[],
  availableYen: number,
): Map<BudgetItem, PlanChoice> {
  const usedItems = rankedItems.filter(({ score }) => score > 0);
  const unusedItems = rankedItems.filter(({ score }) => score === 0);
  const admittedItems: BudgetItem[] = [];
  const choicesByItem = new Map<BudgetItem, PlanChoice>();
  let remainingYen = availableYen;

  function takeFirstAffordable(item: BudgetItem, choices: PlanChoice[]) {
    const choice = choices.find(({ monthlyYen }) => monthlyYen <= remainingYen);
    if (choice) {
      choicesByItem.set(item, choice);
      remainingYen -= choice.monthlyYen;
    }
  }

  // Pass 1 reserves the lowest price of each used item that fits.
  for (const item of usedItems) {
    if (item.lowestMonthlyYen <= remainingYen) {
      admittedItems.push(item);
      remainingYen -= item.lowestMonthlyYen;
    }
  }

  // Pass 2 exchanges each reservation for the most expensive choice that still fits.
  for (const item of admittedItems) {
    remainingYen += item.lowestMonthlyYen;
    takeFirstAffordable(item, item.choices);
  }

  // Pass 3 admits unused items at their current price, but never in place of a used one.
  if (admittedItems.length === usedItems.length) {
    for (const item of unusedItems) {
      takeFirstAffordable(item, item.choices.slice(0, 1));
    }
  }
  return choicesByItem;
}

export function rebuildBudget(input: BudgetInput): BudgetResult {
  const { usageAnswers, catalog, status, today, budgetYen } = input;
  const records = listBudgetRecords(input.records, today);
  const fixedYen = sumBy(records.filter(isFixed), getMonthlyEquivalent);
  if (fixedYen > budgetYen) {
    const keptSubscriptionIds = records.filter(({ keep }) => keep).map(({ id }) => id);
    return { kind: 'shortfall', shortfallYen: fixedYen - budgetYen, keptSubscriptionIds };
  }

  // If all records fit, the three passes leave each on its current plan.
  const latestAnswers = findLatestAnswers(usageAnswers);
  const rankedItems = records
    .filter((record) => !isFixed(record))
    .map((record) => createBudgetItem(record, latestAnswers.get(record.id), catalog, status))
    .sort(compareByRank);
  const choicesByItem = allocateBudget(rankedItems, budgetYen - fixedYen);

  return {
    kind: 'withinBudget',
    totalYen: fixedYen + sumBy([...choicesByItem.values()], ({ monthlyYen }) => monthlyYen),
    droppedSubscriptionIds: rankedItems
      .filter((item) => !choicesByItem.has(item))
      .map(({ record }) => record.id),
    planSwitches: [...choicesByItem].flatMap(([{ record }, { plan }]) =>
      plan === null ? [] : { subscriptionId: record.id, targetPlanId: plan.id },
    ),
  };
}
