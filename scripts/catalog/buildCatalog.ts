import { mkdirSync, writeFileSync } from 'node:fs';

import { readCatalogFile } from './catalogFiles';

const OUTPUT_DIRECTORY = 'build/catalog';

const catalog = readCatalogFile();
const { catalogVersion } = catalog;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/catalog.json`, JSON.stringify(catalog));
writeFileSync(`${OUTPUT_DIRECTORY}/version.json`, JSON.stringify({ catalogVersion }));
console.log(`Wrote catalog version ${catalogVersion} to ${OUTPUT_DIRECTORY}`);
