import { z } from 'zod';

import { isoDateSchema, timestampSchema } from '../dates/dateSchemas';
import { idSchema } from '../input/fieldSchemas';

export const usageFrequencySchema = z.enum(['weekly', 'few', 'none']);

export const usageAnswerSchema = z.object({
  id: idSchema,
  subscriptionId: idSchema,
  answer: usageFrequencySchema,
  /** The charge date that the answer belongs to. */
  askedFor: isoDateSchema,
  answeredAt: timestampSchema,
});

export type UsageFrequency = z.infer<typeof usageFrequencySchema>;
export type UsageAnswer = z.infer<typeof usageAnswerSchema>;
