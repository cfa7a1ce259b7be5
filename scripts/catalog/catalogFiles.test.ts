import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { catalogFileSchema } from '../../src/domain/catalog/catalogSchema';
import { readCatalogFile, readJsonFile } from './catalogFiles';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'sentei-catalog-'));
const filePath = join(temporaryDirectory, 'catalog.json');

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('names the file that is not JSON', () => {
  writeFileSync(filePath, '{ "catalogVersion": 1,');

  expect(() => readJsonFile(filePath, catalogFileSchema)).toThrow(
    `Cannot read ${filePath} as JSON`,
  );
});

test('names the field that holds an http URL', () => {
  const catalog = readCatalogFile();
  catalog.services[2].officialUrl = 'http://example.com/';
  writeFileSync(filePath, JSON.stringify(catalog));

  expect(() => readJsonFile(filePath, catalogFileSchema)).toThrow('services[2].officialUrl');
});

test.each([
  ['services', 'Duplicate service id'],
  ['plans', 'Duplicate plan id'],
])('rejects a duplicate id in %s', (listName, expectedError) => {
  const catalog = readCatalogFile();
  catalog[listName].push(catalog[listName][0]);
  writeFileSync(filePath, JSON.stringify(catalog));

  expect(() => readJsonFile(filePath, catalogFileSchema)).toThrow(expectedError);
});
