import { z } from 'zod';

import { isoDateSchema, monthKeySchema } from '../dates/dateSchemas';
import { httpsUrlSchema, idSchema, nameSchema, priceYenSchema } from '../input/fieldSchemas';
import { categorySchema, cycleSchema, routeSchema } from '../subscriptions/subscriptionSchema';

const catalogServiceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  nameJa: nameSchema,
  /** Kana readings and nicknames, for search only. */
  aliases: z.array(z.string().min(1)),
  /** A key of `catalog/logos.json`. Null, or a key that this build lacks, gives a lettered tile. */
  logoKey: z.string().nullable(),
  brandColor: z
    .string()
    .regex(/^#[0-9A-F]{6}$/)
    .nullable(),
  category: categorySchema,
  /** Two services that share a tag can replace each other. */
  contentTags: z.array(z.string().min(1)),
  officialUrl: httpsUrlSchema,
  /** The route that the add form preselects. */
  defaultRoute: routeSchema,
  routes: z.array(z.object({ route: routeSchema, cancelUrl: httpsUrlSchema })),
  isPopular: z.boolean(),
  /** Why the user's statement may differ from the listed price. */
  priceNote: z.object({ en: z.string().min(1), ja: z.string().min(1) }).optional(),
});

const catalogPlanSchema = z.object({
  id: idSchema,
  serviceId: idSchema,
  name: z.string().min(1),
  nameJa: z.string().min(1),
  priceYen: priceYenSchema,
  cycle: cycleSchema,
  kind: z.enum(['standard', 'student', 'family', 'annual']),
  seats: z.int().min(1),
  /** Plans of one service with the same tier give the same content. */
  tier: z.string().min(1),
  /** True if not everyone can take the plan or it is a different product. Never suggested. */
  hasEligibilityConditions: z.boolean(),
  priceSourceMonth: monthKeySchema,
});

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

export const catalogFileSchema = z
  .object({
    catalogVersion: z.int().min(1),
    publishedDate: isoDateSchema,
    services: z.array(catalogServiceSchema).min(1).refine(hasUniqueIds, 'Duplicate service id'),
    plans: z.array(catalogPlanSchema).refine(hasUniqueIds, 'Duplicate plan id'),
  })
  .refine(({ services, plans }) => {
    const planServiceIds = new Set(plans.map((plan) => plan.serviceId));
    return (
      planServiceIds.size === services.length &&
      services.every((service) => planServiceIds.has(service.id))
    );
  }, 'Every plan needs a service, and every service needs a plan');

export type CatalogService = z.infer<typeof catalogServiceSchema>;
export type CatalogPlan = z.infer<typeof catalogPlanSchema>;
export type CatalogFile = z.infer<typeof catalogFileSchema>;
