import { z } from 'zod';

import { MAX_SUBSCRIPTION_COUNT } from '../../src/domain/subscriptions/subscriptionSchema';
import { SCENARIO_NAMES } from '../scenarios/buildScenario';

const urlParametersSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  subscriptionCount: z.coerce.number().int().min(0).max(MAX_SUBSCRIPTION_COUNT).default(30),
  answerYearCount: z.coerce.number().int().min(0).default(0),
  now: z.union([z.iso.datetime({ local: true, offset: true }), z.iso.date()]).optional(),
  plus: z.stringbool().default(false),
  fontScale: z.coerce.number().positive().optional(),
  insetTop: z.coerce.number().min(0).default(0),
  insetBottom: z.coerce.number().min(0).default(0),
  panel: z.stringbool().default(true),
});

export type UrlParameters = z.infer<typeof urlParametersSchema>;

export function parseUrlParameters(queryString: string): UrlParameters {
  const result = urlParametersSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success) {
    throw new Error(`Invalid URL parameter: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}
