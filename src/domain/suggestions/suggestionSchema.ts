import { z } from 'zod';

import { idSchema } from '../input/fieldSchemas';

export const suggestionTypeSchema = z.enum(['cancel', 'cheaperPlan', 'overlap', 'family']);

export const dismissedSuggestionSchema = z.object({
  subscriptionId: idSchema,
  type: suggestionTypeSchema,
  targetPlanId: idSchema.nullable(),
});

export type SuggestionType = z.infer<typeof suggestionTypeSchema>;
export type DismissedSuggestion = z.infer<typeof dismissedSuggestionSchema>;

export interface Suggestion {
  type: SuggestionType;
  subscriptionId: string;
  targetPlanId: string | null;
  /** For an overlap, the subscription that stays. */
  overlappingSubscriptionId: string | null;
  savingYenMonthly: number;
}
