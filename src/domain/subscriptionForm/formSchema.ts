import { z } from 'zod';

import { type Catalog, findPlan, findService } from '../catalog/indexCatalog';
import { type IsoDate, isoDateSchema } from '../dates/dateSchemas';
import {
  type FieldErrorCode,
  nameFieldSchema,
  optionalUrlFieldSchema,
  priceFieldSchema,
} from '../input/formFieldSchemas';
import type { Language } from '../settings/settingsSchema';
import { isInTrialPeriod } from '../subscriptions/resolveSubscription';
import type {
  ChargeInput,
  ProductInput,
  SubscriptionInput,
} from '../subscriptions/subscriptionInput';
import {
  billingProviderSchema,
  categorySchema,
  cycleSchema,
  routeSchema,
  type SubscriptionRecord,
} from '../subscriptions/subscriptionSchema';

export const MAX_CHARGE_DAY = 31;

export type FormErrorCode = Exclude<FieldErrorCode, 'budgetZero'> | 'trialEndPast';

/** What the form's values are interpreted against. */
export interface FormEnvironment {
  catalog: Catalog;
  language: Language;
  today: IsoDate;
  /** The record being edited, or null for a new subscription. */
  record: SubscriptionRecord | null;
}

function createFieldsSchema({ today, record }: FormEnvironment) {
  return z.object({
    /** Null, or an id that the catalog lacks, makes the subscription a manual one. */
    planId: z.string().nullable(),
    /** True if `price` overrides the plan's price. */
    hasOwnPrice: z.boolean(),
    price: priceFieldSchema,
    cycle: cycleSchema,
    name: nameFieldSchema,
    category: categorySchema,
    // Each charge field is null until the user sets it. `getChargeField` selects the active one.
    chargeDay: z.int().min(1).max(MAX_CHARGE_DAY).nullable(),
    chargeDate: isoDateSchema.nullable(),
    firstChargeDate: isoDateSchema.nullable(),
    route: routeSchema,
    billingProvider: billingProviderSchema.nullable(),
    cancelUrl: optionalUrlFieldSchema,
    /** Null unless a trial is running. */
    trialEndDate: isoDateSchema
      .refine(
        (date) => date >= today || date === record?.trialEndDate,
        'trialEndPast' satisfies FormErrorCode,
      )
      .nullable(),
  });
}

export type FormValues = z.input<ReturnType<typeof createFieldsSchema>>;
type ParsedValues = z.output<ReturnType<typeof createFieldsSchema>>;

function getProduct(values: ParsedValues, { catalog, language }: FormEnvironment): ProductInput {
  const plan = findPlan(catalog, values.planId);
  const service = plan && findService(catalog, plan.serviceId);
  return plan && service
    ? { kind: 'catalog', service, plan, language }
    : { kind: 'manual', name: values.name, category: values.category, cycle: values.cycle };
}

/** Returns the name of the field that sets the charge schedule for `values`. */
export function getChargeField(
  values: Pick<FormValues, 'planId' | 'trialEndDate'>,
  catalog: Catalog,
): 'firstChargeDate' | 'chargeDay' | 'chargeDate' {
  if (values.trialEndDate !== null) {
    return 'firstChargeDate';
  }
  return findPlan(catalog, values.planId)?.cycle === 'month' ? 'chargeDay' : 'chargeDate';
}

function getCharge(values: ParsedValues, catalog: Catalog): ChargeInput | null {
  const value = values[getChargeField(values, catalog)];
  if (value === null) {
    return null;
  }
  return typeof value === 'number' ? { day: value } : { date: value };
}

/** The form does not show a finished trial, and an edit preserves its end date. */
function getFinishedTrialEndDate({ record, today }: FormEnvironment): IsoDate | null {
  return record === null || isInTrialPeriod(record, today) ? null : record.trialEndDate;
}

export function toSubscriptionInput(
  values: ParsedValues,
  environment: FormEnvironment,
): SubscriptionInput {
  const product = getProduct(values, environment);
  const hasPlanPrice = product.kind === 'catalog' && !values.hasOwnPrice;
  return {
    product,
    priceYen: hasPlanPrice ? product.plan.priceYen : values.price,
    charge: getCharge(values, environment.catalog),
    route: values.route,
    billingProvider: values.billingProvider,
    cancelUrl: values.cancelUrl,
    trialEndDate: values.trialEndDate ?? getFinishedTrialEndDate(environment),
  };
}

/** The schema of the add, manual entry and edit forms. Each issue's message is a `FormErrorCode`. */
export function createFormSchema(environment: FormEnvironment) {
  return createFieldsSchema(environment).transform((values) =>
    toSubscriptionInput(values, environment),
  );
}
