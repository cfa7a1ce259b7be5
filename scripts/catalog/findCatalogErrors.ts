import type {
  CatalogFile,
  CatalogPlan,
  CatalogService,
} from '../../src/domain/catalog/catalogSchema';
import type { CatalogFiles } from './catalogFiles';

const KANA_READING_PATTERN = /^[\p{Script=Hiragana}\p{Script=Katakana}ー・\d ]+$/u;

function findServiceErrors(service: CatalogService, catalog: CatalogFile): string[] {
  const errors: string[] = [];
  if (![service.nameJa, ...service.aliases].some((name) => KANA_READING_PATTERN.test(name))) {
    errors.push('neither nameJa nor aliases has a kana reading');
  }
  if (new Set(service.routes.map(({ route }) => route)).size < service.routes.length) {
    errors.push('routes lists a route twice');
  }
  for (const tag of service.contentTags) {
    if (!catalog.services.some((other) => other !== service && other.contentTags.includes(tag))) {
      errors.push(`no other service has the content tag "${tag}"`);
    }
  }
  return errors.map((error) => `Service ${service.id}: ${error}`);
}

function findPlanErrors(plan: CatalogPlan, catalog: CatalogFile): string[] {
  const errors: string[] = [];
  const otherPlans = catalog.plans.filter(
    (other) => other !== plan && other.serviceId === plan.serviceId,
  );
  if (plan.kind === 'annual' && plan.cycle !== 'year') {
    errors.push('kind "annual" requires cycle "year"');
  }
  if (plan.kind === 'standard' && plan.cycle !== 'month') {
    errors.push('kind "standard" requires cycle "month"');
  }
  if (plan.kind === 'family' && plan.seats === 1) {
    errors.push('kind "family" requires seats above 1');
  }
  if (plan.kind !== 'family' && plan.seats > 1) {
    errors.push('seats above 1 requires kind "family"');
  }
  if (
    plan.kind === 'student' &&
    !otherPlans.some((other) => other.kind !== 'student' && other.tier === plan.tier)
  ) {
    errors.push(`kind "student" requires a full-price plan with tier "${plan.tier}"`);
  }
  if (
    otherPlans.some(
      (other) =>
        other.cycle === plan.cycle && (other.name === plan.name || other.nameJa === plan.nameJa),
    )
  ) {
    errors.push('another plan with the same cycle has the same name or nameJa');
  }
  if (plan.priceSourceMonth > catalog.publishedDate) {
    errors.push(`priceSourceMonth ${plan.priceSourceMonth} is after publishedDate`);
  }
  return errors.map((error) => `Plan ${plan.id}: ${error}`);
}

function findKeyErrors(fileName: string, expectedKeys: string[], actualKeys: string[]): string[] {
  const missingKeys = [...new Set(expectedKeys)].filter((key) => !actualKeys.includes(key));
  const unusedKeys = actualKeys.filter((key) => !expectedKeys.includes(key));
  return [
    ...missingKeys.map((key) => `${fileName} has no entry for ${key}`),
    ...unusedKeys.map((key) => `${fileName} has an unused entry for ${key}`),
  ];
}

function findLogoErrors({ catalog, logos }: CatalogFiles): string[] {
  const logoKeys = catalog.services.flatMap((service) => service.logoKey ?? []);
  return findKeyErrors('logos.json', logoKeys, Object.keys(logos));
}

function findSourceErrors({ catalog, sources }: CatalogFiles): string[] {
  return [
    ...findKeyErrors(
      'sources.json',
      catalog.services.map((service) => service.id),
      Object.keys(sources.services),
    ),
    ...findKeyErrors(
      'sources.json',
      catalog.plans.map((plan) => plan.id),
      Object.values(sources.services).flatMap((entry) => Object.keys(entry.plans)),
    ),
    ...catalog.services
      .filter((service) => service.routes.length > 0 && !sources.services[service.id]?.cancelUrl)
      .map((service) => `sources.json has no cancelUrl source for ${service.id}`),
  ];
}

/** Checks the rules that the schemas cannot express. Returns one message for each violation. */
export function findCatalogErrors(files: CatalogFiles): string[] {
  return [
    ...files.catalog.services.flatMap((service) => findServiceErrors(service, files.catalog)),
    ...files.catalog.plans.flatMap((plan) => findPlanErrors(plan, files.catalog)),
    ...findLogoErrors(files),
    ...findSourceErrors(files),
  ];
}
