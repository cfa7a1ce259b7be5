import { type Category, categorySchema } from '../subscriptions/subscriptionSchema';
import type { CatalogService } from './catalogSchema';
import type { Catalog } from './indexCatalog';
import { searchCatalog } from './searchCatalog';

export type CategoryFilter = Category | 'all';

export interface ServiceSection {
  key: 'popular' | 'results' | CategoryFilter;
  services: CatalogService[];
}

/** Lists `all`, then each category that has a service. */
export function listCategoryFilters(catalog: Catalog): CategoryFilter[] {
  const categories = new Set(catalog.services.map((service) => service.category));
  return ['all', ...categorySchema.options.filter((category) => categories.has(category))];
}

function groupServices(catalog: Catalog, query: string, filter: CategoryFilter): ServiceSection[] {
  const { services } = catalog;
  if (query !== '') {
    return [{ key: 'results', services: searchCatalog(catalog, query) }];
  }
  if (filter !== 'all') {
    return [{ key: filter, services: services.filter(({ category }) => category === filter) }];
  }
  return [
    { key: 'popular', services: services.filter(({ isPopular }) => isPopular) },
    { key: 'all', services: services.filter(({ isPopular }) => !isPopular) },
  ];
}

/** Lists the non-empty sections of the picker. A non-empty `query` overrides `filter`. */
export function listServiceSections(
  catalog: Catalog,
  query: string,
  filter: CategoryFilter,
): ServiceSection[] {
  return groupServices(catalog, query, filter).filter(({ services }) => services.length > 0);
}
