import { z } from 'zod';

import { monthKeySchema, timestampSchema } from '../dates/dateSchemas';
import { idSchema, nameSchema, priceYenSchema } from '../input/fieldSchemas';
import { categorySchema } from '../subscriptions/subscriptionSchema';
import { suggestionTypeSchema } from '../suggestions/suggestionSchema';

export const reviewEventSchema = z.object({
  id: idSchema,
  /** May name a deleted subscription: events outlive their subscription. */
  subscriptionId: idSchema,
  serviceId: idSchema.nullable(),
  savedName: nameSchema,
  category: categorySchema,
  type: z.enum([...suggestionTypeSchema.options, 'trialContinue']),
  /** Monthly equivalent before the change. */
  beforeYen: priceYenSchema,
  /** Monthly equivalent after the change. */
  afterYen: priceYenSchema,
  at: timestampSchema,
  /** When the cancelled subscription was resumed, which ends the event's part in the total saved. */
  resumedAt: timestampSchema.nullable(),
});

export const monthlySnapshotSchema = z.object({
  month: monthKeySchema,
  totalYen: z.int().min(0),
});

export type ReviewEvent = z.infer<typeof reviewEventSchema>;
export type MonthlySnapshot = z.infer<typeof monthlySnapshotSchema>;
