import { FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { listCategoryFilters, listServiceSections } from './browseCatalog';

test('omits categories without a service', () => {
  expect(listCategoryFilters(FIXTURE_CATALOG)).toEqual(['all', 'video', 'music', 'news']);
});

test('lists each service once, popular ones first', () => {
  expect(listServiceSections(FIXTURE_CATALOG, '', 'all')).toMatchObject([
    { key: 'popular', services: [{ id: 'streamly' }, { id: 'tunebox' }] },
    { key: 'all', services: [{ id: 'melodia' }, { id: 'newsly' }] },
  ]);
});

test('returns no section for a query without a match', () => {
  expect(listServiceSections(FIXTURE_CATALOG, 'zzz', 'all')).toEqual([]);
});
