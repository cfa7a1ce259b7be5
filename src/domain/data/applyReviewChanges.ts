import { indexById } from '../collections';
import type { ReviewEvent } from '../history/historySchema';
import type { Language } from '../settings/settingsSchema';
import { switchRecordPlan } from '../subscriptions/subscriptionRecords';
import { getMonthlyEquivalent } from '../subscriptions/totals';
import {
  getPriceAfterSwitch,
  isPlanSwitch,
  type PlanSwitch,
  type ReviewChange,
} from '../suggestions/reviewChanges';
import type { AppliedChange } from '../suggestions/reviewResult';
import { queueCancellations } from './cancellationChanges';
import type { ChangeContext } from './changeContext';
import type { StoredData } from './dataSchema';
import { createReviewEvent } from './tableUpdates';

function applyPlanSwitches(
  data: StoredData,
  planSwitches: PlanSwitch[],
  language: Language,
  context: ChangeContext,
): StoredData {
  const planSwitchesById = new Map(planSwitches.map((change) => [change.subscriptionId, change]));
  const newEvents: ReviewEvent[] = [];
  const subscriptions = data.subscriptions.map((record) => {
    const planSwitch = planSwitchesById.get(record.id);
    if (planSwitch === undefined || planSwitch.targetPlan.id === record.planId) {
      return record;
    }
    const { type, targetPlan: plan } = planSwitch;
    const price = getPriceAfterSwitch(planSwitch);
    const beforeYen = getMonthlyEquivalent(record);
    const afterYen = getMonthlyEquivalent(price);
    newEvents.push(createReviewEvent(record, { type, beforeYen, afterYen }, context));
    return switchRecordPlan(record, { plan, priceYen: price.priceYen, language }, context);
  });
  return { ...data, subscriptions, reviewEvents: [...data.reviewEvents, ...newEvents] };
}

function listAppliedChanges(data: StoredData, changes: ReviewChange[]): AppliedChange[] {
  const recordsById = indexById(data.subscriptions);
  return changes.flatMap((change) => {
    const record = recordsById.get(change.subscriptionId);
    if (record === undefined) {
      return [];
    }
    const previousPrice = { priceYen: record.priceYen, cycle: record.cycle };
    return { subscriptionId: record.id, isPlanSwitch: isPlanSwitch(change), previousPrice };
  });
}

/** Switches plans at once, and queues cancellations for the user to carry out one at a time. */
export function applyReviewChanges(
  data: StoredData,
  changes: ReviewChange[],
  language: Language,
  context: ChangeContext,
): StoredData {
  const cancellations = changes.flatMap((change) =>
    isPlanSwitch(change) ? [] : { subscriptionId: change.subscriptionId, eventType: change.type },
  );
  const switchedData = applyPlanSwitches(data, changes.filter(isPlanSwitch), language, context);
  const appliedChanges = listAppliedChanges(data, changes);
  return queueCancellations({ ...switchedData, appliedChanges }, cancellations);
}
