import { buildCatalogService } from '../../../test/builders';
import { FIXTURE_CATALOG_FILE } from '../../../test/fixtureCatalog';
import type { CatalogService } from './catalogSchema';
import { indexCatalog } from './indexCatalog';
import { searchCatalog } from './searchCatalog';

function searchNames(services: Partial<CatalogService>[], query: string) {
  const catalog = indexCatalog({
    ...FIXTURE_CATALOG_FILE,
    services: services.map((service) => buildCatalogService(service)),
  });
  return searchCatalog(catalog, query).map(({ name }) => name);
}

test.each(['ねとふり', 'ﾈｯﾄﾌﾘｯｸｽ', 'NETFLIX', 'ｎｅｔ ｆｌｉｘ', 'ネット・フリックス'])(
  '"%s" finds Netflix',
  (query) => {
    const netflix = { name: 'Netflix', nameJa: 'ネットフリックス', aliases: ['ネトフリ'] };

    expect(searchNames([{ name: 'Hulu' }, netflix], query)).toEqual(['Netflix']);
  },
);

test('punctuation in a name is ignored', () => {
  expect(searchNames([{ name: 'U-NEXT' }], 'unext')).toEqual(['U-NEXT']);
});

test('an exact match precedes a prefix, which precedes a substring', () => {
  const services = [{ name: 'Dropbox' }, { name: 'Boxing' }, { name: 'Box' }];

  expect(searchNames(services, 'box')).toEqual(['Box', 'Boxing', 'Dropbox']);
});

test('a popular service leads equal matches', () => {
  const services = [{ name: 'Apple Arcade' }, { name: 'Apple Music', isPopular: true }];

  expect(searchNames(services, 'apple')).toEqual(['Apple Music', 'Apple Arcade']);
});

test('a blank query returns every service', () => {
  expect(searchNames([{ name: 'B' }, { name: 'A' }], ' ')).toEqual(['B', 'A']);
});
