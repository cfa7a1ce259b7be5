import type { CatalogFile } from '../domain/catalog/catalogSchema';

export interface CatalogClient {
  /** Resolves null unless a valid catalog above `currentVersion` was fetched. Never rejects. */
  fetchNewerCatalog: (currentVersion: number) => Promise<CatalogFile | null>;
}
