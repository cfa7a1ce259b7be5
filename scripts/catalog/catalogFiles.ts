import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { type CatalogFile, catalogFileSchema } from '../../src/domain/catalog/catalogSchema';
import {
  type LogosFile,
  logosFileSchema,
  type SourcesFile,
  sourcesFileSchema,
} from './fileSchemas';

export const LOGOS_PATH = 'catalog/logos.json';
const CATALOG_PATH = 'catalog/catalog.json';
const SOURCES_PATH = 'catalog/sources.json';

export type CatalogFiles = { catalog: CatalogFile; logos: LogosFile; sources: SourcesFile };

export function readJsonFile<Content>(filePath: string, schema: z.ZodType<Content>): Content {
  let json: unknown;
  try {
    json = JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as JSON`, { cause: error });
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new Error(`${filePath} does not match its schema:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readCatalogFile(): CatalogFile {
  return readJsonFile(CATALOG_PATH, catalogFileSchema);
}

export function readCatalogFiles(): CatalogFiles {
  return {
    catalog: readCatalogFile(),
    logos: readJsonFile(LOGOS_PATH, logosFileSchema),
    sources: readJsonFile(SOURCES_PATH, sourcesFileSchema),
  };
}
