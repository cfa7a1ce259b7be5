import type { CatalogPlan } from '../catalog/catalogSchema';
import { getAnchorForChargeDay, getRenewalDate } from '../dates/chargeSchedule';
import type { IsoDate, Timestamp } from '../dates/dateSchemas';
import type { Language } from '../settings/settingsSchema';
import { getProviderForRoute } from './billingProviders';
import { getLocalizedName } from './displayNames';
import type { ChargeInput, ProductInput, SubscriptionInput } from './subscriptionInput';
import type { BillingProvider, Cycle, SubscriptionRecord } from './subscriptionSchema';

/** The current local date and the current instant. */
export interface CurrentTime {
  today: IsoDate;
  now: Timestamp;
}

function getPlanFields(plan: CatalogPlan, language: Language) {
  return {
    planId: plan.id,
    savedPlanName: getLocalizedName(plan, language),
    cycle: plan.cycle,
    catalogPriceYen: plan.priceYen,
  };
}

function getProductFields(product: ProductInput) {
  if (product.kind === 'manual') {
    const { name, category, cycle } = product;
    return { customName: name, savedName: name, category, cycle };
  }
  const { service, plan, language } = product;
  return {
    ...getPlanFields(plan, language),
    serviceId: service.id,
    customName: null,
    savedName: getLocalizedName(service, language),
    category: service.category,
  };
}

function getInputFields(input: SubscriptionInput) {
  return {
    ...getProductFields(input.product),
    priceYen: input.priceYen,
    route: input.route,
    billingProvider: getProviderForRoute(input.route, input.billingProvider),
    cancelUrl: input.cancelUrl,
    trialEndDate: input.trialEndDate,
  };
}

/** Returns the anchor for `charge`. No charge precedes the end of a running trial. */
function getAnchorForCharge(
  charge: ChargeInput,
  fields: { billingProvider: BillingProvider | null; trialEndDate: IsoDate | null },
  today: IsoDate,
): IsoDate {
  const { billingProvider, trialEndDate } = fields;
  const anchorDate =
    'date' in charge ? charge.date : getAnchorForChargeDay(charge.day, billingProvider, today);
  const isBeforeTrialEnd =
    trialEndDate !== null && today <= trialEndDate && anchorDate < trialEndDate;
  return isBeforeTrialEnd ? trialEndDate : anchorDate;
}

/** A change of cycle anchors on the next charge, so that this charge keeps its date. */
function getAnchorForCycle(record: SubscriptionRecord, cycle: Cycle, today: IsoDate): IsoDate {
  return cycle === record.cycle ? record.billingAnchorDate : getRenewalDate(record, today);
}

export function createSubscriptionRecord(
  input: SubscriptionInput,
  id: string,
  { today, now }: CurrentTime,
): SubscriptionRecord {
  const fields = getInputFields(input);
  return {
    id,
    serviceId: null,
    planId: null,
    savedPlanName: null,
    catalogPriceYen: null,
    ...fields,
    planChangedAt: null,
    note: '',
    billingAnchorDate: getAnchorForCharge(input.charge ?? { date: today }, fields, today),
    isTrialContinued: false,
    cancelDate: null,
    isCancellationConfirmed: false,
    keep: false,
    createdAt: now,
  };
}

function getAnchorAfterEdit(
  record: SubscriptionRecord,
  edited: SubscriptionRecord,
  charge: ChargeInput | null,
  today: IsoDate,
): IsoDate {
  if (charge !== null) {
    return getAnchorForCharge(charge, edited, today);
  }
  // A first charge on the trial's end date moves with that date.
  const isTrialEndMoved = edited.trialEndDate !== record.trialEndDate;
  if (
    isTrialEndMoved &&
    edited.trialEndDate !== null &&
    record.billingAnchorDate === record.trialEndDate
  ) {
    return edited.trialEndDate;
  }
  const date = getAnchorForCycle(record, edited.cycle, today);
  return getAnchorForCharge({ date }, edited, today);
}

/** A manual `input.product` leaves the catalog ids of `record` in place. */
export function editSubscriptionRecord(
  record: SubscriptionRecord,
  input: SubscriptionInput,
  { today, now }: CurrentTime,
): SubscriptionRecord {
  const edited = { ...record, ...getInputFields(input) };
  const isSamePlan = edited.planId === record.planId;
  return {
    ...edited,
    billingAnchorDate: getAnchorAfterEdit(record, edited, input.charge, today),
    planChangedAt: isSamePlan ? record.planChangedAt : now,
    isTrialContinued: record.isTrialContinued && edited.trialEndDate === record.trialEndDate,
  };
}

/** Moves `record` to `plan` at `priceYen` a cycle, keeping the next charge date. */
export function switchRecordPlan(
  record: SubscriptionRecord,
  { plan, priceYen, language }: { plan: CatalogPlan; priceYen: number; language: Language },
  { today, now }: CurrentTime,
): SubscriptionRecord {
  return {
    ...record,
    ...getPlanFields(plan, language),
    priceYen,
    billingAnchorDate: getAnchorForCycle(record, plan.cycle, today),
    planChangedAt: now,
  };
}
