import { indexCatalog } from '../../src/domain/catalog/indexCatalog';
import { searchCatalog } from '../../src/domain/catalog/searchCatalog';
import { readCatalogFile } from './catalogFiles';
import { suggestForPlans } from './suggestForPlans';

const catalog = indexCatalog(readCatalogFile());

function listTargetPlanIds(
  planId,
  { status = 'worker', answer = null, type = 'cheaperPlan' } = {},
) {
  return suggestForPlans(catalog, [planId], { status, answer })
    .filter((suggestion) => suggestion.type === type)
    .map((suggestion) => suggestion.targetPlanId);
}

function listOverlappingPlanIds(planIds) {
  return suggestForPlans(catalog, planIds, { status: 'worker', answer: null })
    .filter((suggestion) => suggestion.type === 'overlap')
    .map((suggestion) => suggestion.subscriptionId);
}

describe('search', () => {
  test.each([
    ['ねとふり', 'netflix'],
    ['ﾈｯﾄﾌﾘｯｸｽ', 'netflix'],
    ['NETFLIX', 'netflix'],
    ['アマプラ', 'amazon-prime'],
    ['prime video', 'amazon-prime'],
    ['ゆーちゅーぶ', 'youtube-premium'],
    ['ps plus', 'playstation-plus'],
    ['フォトショ', 'adobe-cc'],
    ['にっけい', 'nikkei'],
    ['twitter', 'x-premium'],
    ['pokemon sleep', 'pokemon-sleep'],
  ])('ranks the expected service first for %s', (query, expectedServiceId) => {
    expect(searchCatalog(catalog, query)[0].id).toBe(expectedServiceId);
  });

  test('finds every service by each of its names', () => {
    const unmatchedNames = catalog.services.flatMap((service) =>
      [service.name, service.nameJa, ...service.aliases].filter(
        (name) => !searchCatalog(catalog, name).includes(service),
      ),
    );

    expect(unmatchedNames).toEqual([]);
  });
});

describe('plan suggestions', () => {
  test.each([
    ['spotify-standard-monthly', 'spotify-student-monthly'],
    ['apple-music-individual-monthly', 'apple-music-student-monthly'],
    ['youtube-premium-individual-monthly', 'youtube-premium-student-monthly'],
    ['amazon-prime-standard-monthly', 'amazon-prime-student-yearly'],
    ['adobe-cc-pro-1-yr-term-monthly', 'adobe-cc-student-from-year-2-monthly'],
  ])('moves a student from %s to %s', (planId, expectedPlanId) => {
    expect(listTargetPlanIds(planId, { status: 'student' })).toEqual([expectedPlanId]);
  });

  test.each([
    ['amazon-prime-standard-monthly', 'amazon-prime-standard-yearly'],
    ['disney-plus-premium-monthly', 'disney-plus-premium-yearly'],
    ['playstation-plus-extra-monthly', 'playstation-plus-extra-yearly'],
    ['microsoft-365-family-monthly', 'microsoft-365-family-yearly'],
  ])('moves a worker from %s to %s', (planId, expectedPlanId) => {
    expect(listTargetPlanIds(planId)).toEqual([expectedPlanId]);
  });

  test.each([
    ['spotify-standard-monthly', 'spotify-family-monthly'],
    ['youtube-premium-individual-monthly', 'youtube-premium-family-monthly'],
    [
      'nintendo-switch-online-individual-expansion-yearly',
      'nintendo-switch-online-family-expansion-yearly',
    ],
  ])('offers a holder of %s a share of %s', (planId, expectedPlanId) => {
    expect(listTargetPlanIds(planId, { type: 'family' })).toEqual([expectedPlanId]);
  });

  test('moves a rarely used Netflix Premium to the plan with ads', () => {
    expect(listTargetPlanIds('netflix-premium-monthly', { answer: 'few' })).toEqual([
      'netflix-standard-with-ads-monthly',
    ]);
  });

  test('does not offer DAZN Global in place of DAZN Standard', () => {
    expect(listTargetPlanIds('dazn-standard-monthly', { answer: 'few' })).toEqual([
      'dazn-standard-yearly',
    ]);
  });

  test.each(['amazon-music-unlimited-individual-monthly', 'amazon-music-unlimited-family-monthly'])(
    'does not offer a Prime member price in place of %s',
    (planId) => {
      expect(listTargetPlanIds(planId, { answer: 'few' })).toEqual([]);
    },
  );

  test('does not offer another course in place of StudySapuri Business English', () => {
    const planId = 'studysapuri-english-business-english-monthly';

    expect(listTargetPlanIds(planId, { answer: 'few' })).toEqual([]);
  });
});

describe('overlap suggestions', () => {
  test.each([
    ['apple-music-individual-monthly', 'spotify-standard-monthly'],
    ['u-next-standard-monthly', 'netflix-standard-monthly'],
    ['rakuten-magazine-unlimited-monthly', 'd-magazine-unlimited-monthly'],
  ])('drops %s for %s', (expensivePlanId, cheapPlanId) => {
    expect(listOverlappingPlanIds([cheapPlanId, expensivePlanId])).toEqual([expensivePlanId]);
  });

  test.each([
    ['netflix-standard-monthly', 'amazon-prime-standard-monthly'],
    ['netflix-standard-monthly', 'd-anime-store-standard-monthly'],
    ['netflix-standard-monthly', 'telasa-unlimited-monthly'],
    ['netflix-standard-monthly', 'dmm-tv-dmm-premium-monthly'],
    ['youtube-premium-individual-monthly', 'spotify-standard-monthly'],
    ['icloud-200gb-monthly', 'google-one-100gb-monthly'],
    ['playstation-plus-essential-monthly', 'nintendo-switch-online-individual-monthly'],
    ['nikkei-individual-monthly', 'asahi-digital-standard-monthly'],
  ])('keeps both %s and %s', (planId, otherPlanId) => {
    expect(listOverlappingPlanIds([planId, otherPlanId])).toEqual([]);
  });
});
