import { readFileSync } from 'node:fs';

import type { Connect, Plugin } from 'vite';

import type { CatalogFile } from '../../src/domain/catalog/catalogSchema';

const CATALOG_PATH = 'catalog/catalog.json';

/** Written by `saveCatalogUpdate`. A cookie keeps each browser's updates separate. */
const UPDATE_COOKIE_PATTERN = /\bcatalogUpdate=(\d+)_([\d-]+)/;

/** The change in yen that each update makes, by service id. */
const PRICE_STEPS: Record<string, number> = { netflix: 200, spotify: -100 };

function readCatalog(cookieHeader: string): CatalogFile {
  const catalog = JSON.parse(readFileSync(CATALOG_PATH, 'utf8')) as CatalogFile;
  const [, updateCountText = '0', publishedDate = catalog.publishedDate] =
    UPDATE_COOKIE_PATTERN.exec(cookieHeader) ?? [];
  const updateCount = Number(updateCountText);
  return {
    ...catalog,
    catalogVersion: catalog.catalogVersion + updateCount,
    publishedDate,
    plans: catalog.plans.map((plan) => ({
      ...plan,
      priceYen: Math.max(0, plan.priceYen + (PRICE_STEPS[plan.serviceId] ?? 0) * updateCount),
    })),
  };
}

function addCatalogRoutes({ middlewares }: { middlewares: Connect.Server }): void {
  function addRoute(path: string, selectBody: (catalog: CatalogFile) => object): void {
    middlewares.use(path, (request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(selectBody(readCatalog(request.headers.cookie ?? ''))));
    });
  }
  addRoute('/catalog/version.json', ({ catalogVersion }) => ({ catalogVersion }));
  addRoute('/catalog/catalog.json', (catalog) => catalog);
}

/** Serves the files that the catalog client fetches. */
export function createCatalogPlugin(): Plugin {
  return {
    name: 'catalog',
    configureServer: addCatalogRoutes,
    configurePreviewServer: addCatalogRoutes,
  };
}
