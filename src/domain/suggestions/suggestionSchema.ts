import { z } from 'zod';

import { idSchema } from '../input/fieldSchemas';

export const suggestionTypeSchema = z.enum(['cancel', 'cheaperPlan', 'overlap', 'family']);

/** The stored form of a hidden suggestion. */
export const dismissedSuggestionSchema = z.object({
  subscriptionId: idSchema,
  type: suggestionTypeSchema,
  targetPlanId: idSchema.nullable(),
});

export type SuggestionType = z.infer<typeof suggestionTypeSchema>;
export type DismissedSuggestion = z.infer<typeof dismissedSuggestionSchema>;

/** Why a plan is cheaper. A card for a yearly plan states the upfront price with any reason. */
export type PlanSwitchReason = 'lowerTier' | 'student' | 'yearly' | 'rarelyUsed';

type SuggestionReason = PlanSwitchReason | 'unused' | 'family' | 'overlap';

export interface Suggestion {
  type: SuggestionType;
  reason: SuggestionReason;
  subscriptionId: string;
  targetPlanId: string | null;
  /** For an overlap, the subscription that stays. */
  overlappingSubscriptionId: string | null;
  savingYenMonthly: number;
}
