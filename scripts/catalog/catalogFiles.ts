import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { type CatalogFile, catalogFileSchema } from '../../src/domain/catalog/catalogSchema';

export const LOGOS_PATH = 'catalog/logos.json';
const CATALOG_PATH = 'catalog/catalog.json';

function readJsonFile<Content>(filePath: string, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`${filePath} does not match its schema:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readCatalogFile(): CatalogFile {
  return readJsonFile(CATALOG_PATH, catalogFileSchema);
}
