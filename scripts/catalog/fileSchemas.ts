import { z } from 'zod';

import { monthKeySchema } from '../../src/domain/dates/dateSchemas';
import { httpsUrlSchema, priceYenSchema } from '../../src/domain/input/fieldSchemas';

export const logosFileSchema = z.record(
  z.string(),
  z.object({ path: z.string().min(1), style: z.enum(['fill', 'stroke']) }),
);

/** Each is a URL, or `owner/repository:path` on GitHub. */
const sourceListSchema = z.array(z.string().min(1)).min(1);

const planSourcesSchema = z.strictObject({
  sources: sourceListSchema,
  toVerify: z
    .array(z.enum(['appStorePrice', 'convertedFromUsd', 'lowConfidence', 'seatCount']))
    .optional(),
  conflicts: z
    .array(z.strictObject({ priceYen: priceYenSchema, source: z.string(), month: monthKeySchema }))
    .optional(),
  note: z.string().optional(),
  modelLabelled: z.array(z.string()).optional(),
});

const serviceSourcesSchema = z.strictObject({
  note: z.string().optional(),
  cancelUrl: z
    .strictObject({
      confidence: z.enum(['researched', 'agreed']),
      pageKind: z.enum(['account', 'help', 'home']),
      sources: sourceListSchema,
      sharedWith: z.string().optional(),
    })
    .optional(),
  unconfirmedCancelUrl: z
    .strictObject({ url: httpsUrlSchema, sources: sourceListSchema })
    .optional(),
  plans: z.record(z.string(), planSourcesSchema),
  modelLabelled: z.array(z.string()).optional(),
});

export const sourcesFileSchema = z.object({
  services: z.record(z.string(), serviceSourcesSchema),
});

export type LogosFile = z.infer<typeof logosFileSchema>;
export type SourcesFile = z.infer<typeof sourcesFileSchema>;
