import { z } from 'zod';

import { isoDateSchema } from '../dates/dateSchemas';
import { idSchema, priceYenSchema } from '../input/fieldSchemas';

export const priceChangeSchema = z.object({
  planId: idSchema,
  oldYen: priceYenSchema,
  newYen: priceYenSchema,
  effective: isoDateSchema,
  seen: z.boolean(),
});

export type PriceChange = z.infer<typeof priceChangeSchema>;
