import { type CatalogFile, catalogFileSchema } from '../../src/domain/catalog/catalogSchema';
import type { CatalogClient } from '../../src/services/CatalogClient';

export interface FakeCatalogClient extends CatalogClient {
  /** Sets the server's catalog, or null for an unreachable server. Throws if it is invalid. */
  publishCatalog: (catalog: CatalogFile | null) => void;
  getRequestCount: () => number;
}

export function createFakeCatalogClient(): FakeCatalogClient {
  let publishedCatalog: CatalogFile | null = null;
  let requestCount = 0;

  return {
    fetchNewerCatalog(currentVersion) {
      requestCount += 1;
      const isNewer = publishedCatalog !== null && publishedCatalog.catalogVersion > currentVersion;
      return Promise.resolve(isNewer ? publishedCatalog : null);
    },
    publishCatalog(catalog) {
      publishedCatalog = catalogFileSchema.nullable().parse(catalog);
    },
    getRequestCount: () => requestCount,
  };
}
