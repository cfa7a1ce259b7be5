import { findCatalogErrors } from './findCatalogErrors';

const SOURCES = ['example/prices:prices.json'];
const WEB_ROUTE = { route: 'web', cancelUrl: 'https://example.com/cancel' };

/** Builds valid files with one service, `stream`, and one plan for each item of `planFields`. */
function buildFiles({ serviceFields = {}, planFields = [{}], logos = {} } = {}) {
  const service = {
    id: 'stream',
    nameJa: 'Stream',
    aliases: ['ストリーム'],
    logoKey: null,
    contentTags: [],
    routes: [],
    ...serviceFields,
  };
  const plans = planFields.map((fields, index) => ({
    id: `plan-${index}`,
    serviceId: 'stream',
    name: `Plan ${index}`,
    nameJa: `プラン${index}`,
    cycle: 'month',
    kind: 'standard',
    seats: 1,
    tier: 'standard',
    priceSourceMonth: '2027-01',
    ...fields,
  }));
  const planSources = Object.fromEntries(plans.map(({ id }) => [id, { sources: SOURCES }]));
  return {
    catalog: { publishedDate: '2027-01-11', services: [service], plans },
    logos,
    sources: { services: { stream: { plans: planSources } } },
  };
}

test('accepts consistent files', () => {
  expect(findCatalogErrors(buildFiles())).toEqual([]);
});

describe('services', () => {
  test('rejects a service without a kana reading', () => {
    const files = buildFiles({ serviceFields: { aliases: ['配信サービス'] } });

    expect(findCatalogErrors(files)).toEqual([
      'Service stream: neither nameJa nor aliases has a kana reading',
    ]);
  });

  test('accepts a kana nameJa as the reading', () => {
    const files = buildFiles({ serviceFields: { nameJa: 'ストリーム', aliases: [] } });

    expect(findCatalogErrors(files)).toEqual([]);
  });

  test('rejects a duplicate route', () => {
    const files = buildFiles({ serviceFields: { routes: [WEB_ROUTE, WEB_ROUTE] } });

    expect(findCatalogErrors(files)).toContain('Service stream: routes lists a route twice');
  });

  test('rejects a content tag that only one service has', () => {
    const files = buildFiles({ serviceFields: { contentTags: ['vpm'] } });

    expect(findCatalogErrors(files)).toEqual([
      'Service stream: no other service has the content tag "vpm"',
    ]);
  });
});

describe('plans', () => {
  test.each([
    [{ kind: 'annual', cycle: 'month' }, 'kind "annual" requires cycle "year"'],
    [{ kind: 'standard', cycle: 'year' }, 'kind "standard" requires cycle "month"'],
    [{ kind: 'family', seats: 1 }, 'kind "family" requires seats above 1'],
    [{ kind: 'standard', seats: 2 }, 'seats above 1 requires kind "family"'],
    [{ priceSourceMonth: '2027-02' }, 'priceSourceMonth 2027-02 is after publishedDate'],
  ])('rejects %j', (fields, expectedError) => {
    const files = buildFiles({ planFields: [fields] });

    expect(findCatalogErrors(files)).toEqual([`Plan plan-0: ${expectedError}`]);
  });

  test('rejects a student plan whose tier has no full-price plan', () => {
    const files = buildFiles({ planFields: [{}, { kind: 'student', tier: 'student' }] });

    expect(findCatalogErrors(files)).toEqual([
      'Plan plan-1: kind "student" requires a full-price plan with tier "student"',
    ]);
  });

  test.each(['name', 'nameJa'])('rejects a duplicate %s within one cycle', (field) => {
    const files = buildFiles({ planFields: [{ [field]: 'Plus' }, { [field]: 'Plus' }] });

    expect(findCatalogErrors(files)).toContain(
      'Plan plan-1: another plan with the same cycle has the same name or nameJa',
    );
  });

  test('accepts one name for a monthly and a yearly plan', () => {
    const files = buildFiles({
      planFields: [{ name: 'Plus' }, { name: 'Plus', kind: 'annual', cycle: 'year' }],
    });

    expect(findCatalogErrors(files)).toEqual([]);
  });
});

describe('logos', () => {
  test('rejects a logoKey without a logo', () => {
    const files = buildFiles({ serviceFields: { logoKey: 'arcticons:stream' } });

    expect(findCatalogErrors(files)).toEqual(['logos.json has no entry for arcticons:stream']);
  });

  test('rejects a logo that no service uses', () => {
    const files = buildFiles({
      logos: { 'arcticons:stream': { path: 'M0 0h1', style: 'stroke' } },
    });

    expect(findCatalogErrors(files)).toEqual([
      'logos.json has an unused entry for arcticons:stream',
    ]);
  });
});

describe('sources', () => {
  test('rejects a service without an entry', () => {
    const files = { ...buildFiles(), sources: { services: {} } };

    expect(findCatalogErrors(files)).toContain('sources.json has no entry for stream');
  });

  test('rejects a plan without an entry', () => {
    const files = { ...buildFiles(), sources: { services: { stream: { plans: {} } } } };

    expect(findCatalogErrors(files)).toEqual(['sources.json has no entry for plan-0']);
  });

  test('rejects a cancellation URL without a source', () => {
    const files = buildFiles({ serviceFields: { routes: [WEB_ROUTE] } });

    expect(findCatalogErrors(files)).toEqual(['sources.json has no cancelUrl source for stream']);
  });
});
