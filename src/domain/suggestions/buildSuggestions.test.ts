import {
  buildCatalogPlan,
  buildSubscriptionRecord,
  buildUsageAnswer,
} from '../../../test/builders';
import { buildRecordForPlan, FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { type Catalog, indexCatalog } from '../catalog/indexCatalog';
import type { Status } from '../settings/settingsSchema';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import type { UsageFrequency } from '../usage/usageSchema';
import { buildSuggestions } from './buildSuggestions';

/** `answer` applies to the first of `records`. */
function listSuggestions(
  records: SubscriptionRecord[],
  {
    answer,
    status = 'worker',
    catalog = FIXTURE_CATALOG,
  }: { answer?: UsageFrequency; status?: Status; catalog?: Catalog } = {},
) {
  const usageAnswers = answer ? [buildUsageAnswer({ subscriptionId: records[0]?.id, answer })] : [];
  const today = '2027-01-11';
  return buildSuggestions({ records, usageAnswers, catalog, status, today });
}

describe('usage answers', () => {
  test('none suggests only cancelling, saving the full monthly price', () => {
    expect(
      listSuggestions([buildRecordForPlan('streamly-standard')], { answer: 'none' }),
    ).toMatchObject([{ type: 'cancel', reason: 'unused', savingYenMonthly: 1200 }]);
  });

  test('few suggests the cheapest plan of any tier', () => {
    expect(
      listSuggestions([buildRecordForPlan('streamly-premium')], { answer: 'few' }),
    ).toMatchObject([
      { targetPlanId: 'streamly-basic', reason: 'lowerTier', savingYenMonthly: 1200 },
    ]);
  });

  test.each([
    ['without a cheaper plan', buildRecordForPlan('tunebox-individual')],
    ['for a manual subscription', buildSubscriptionRecord()],
    ['for a plan that left the catalog', buildRecordForPlan('streamly-premium', { planId: 'old' })],
  ])('few suggests only cancelling %s', (_, record) => {
    expect(listSuggestions([record], { answer: 'few' })).toMatchObject([
      { type: 'cancel', reason: 'rarelyUsed' },
    ]);
  });

  test('few suggests nothing once the plan has changed since', () => {
    const planChangedAt = '2027-01-10T03:05:00.000Z';
    const record = buildRecordForPlan('streamly-basic', { planChangedAt });

    expect(listSuggestions([record], { answer: 'few' })).toEqual([]);
  });

  test.each([{ trialEndDate: '2027-01-11' }, { cancelDate: '2027-01-19' }, { priceYen: 0 }])(
    'none suggests nothing with %j',
    (fields) => {
      expect(listSuggestions([buildSubscriptionRecord(fields)], { answer: 'none' })).toEqual([]);
    },
  );
});

describe('discounted plans', () => {
  test('a yearly plan of the same tier needs no answer', () => {
    expect(listSuggestions([buildRecordForPlan('streamly-standard')])).toMatchObject([
      { targetPlanId: 'streamly-yearly', reason: 'yearly', savingYenMonthly: 200 },
    ]);
  });

  test("another tier's yearly plan is not suggested", () => {
    expect(listSuggestions([buildRecordForPlan('streamly-premium')])).toEqual([]);
  });

  test('the saving is measured from the price that the user pays', () => {
    const record = buildRecordForPlan('streamly-standard', { priceYen: 1500 });

    expect(listSuggestions([record])).toMatchObject([{ savingYenMonthly: 500 }]);
  });

  test('a student plan that is also the cheapest plan is suggested once', () => {
    const suggestions = listSuggestions([buildRecordForPlan('tunebox-individual')], {
      answer: 'few',
      status: 'student',
    });

    expect(suggestions.filter(({ type }) => type === 'cheaperPlan')).toMatchObject([
      { targetPlanId: 'tunebox-student', reason: 'student', savingYenMonthly: 500 },
    ]);
  });
});

describe('family plans', () => {
  test('the saving uses the price per seat', () => {
    expect(listSuggestions([buildRecordForPlan('tunebox-individual')])).toMatchObject([
      { type: 'family', targetPlanId: 'tunebox-family', savingYenMonthly: 700 },
    ]);
  });

  test.each([
    ['of another tier', { tier: 'basic' }],
    ['with eligibility conditions', { hasEligibilityConditions: true }],
    ['with a higher price per seat', { seats: 2 }],
  ])('a cheaper plan %s is not the target', (_, overrides) => {
    const fields = { serviceId: 'tunebox', kind: 'family', seats: 6, priceYen: 1200 } as const;
    const plans = [...FIXTURE_CATALOG.plans, buildCatalogPlan({ ...fields, ...overrides })];
    const catalog = indexCatalog({ ...FIXTURE_CATALOG, plans });

    expect(listSuggestions([buildRecordForPlan('tunebox-individual')], { catalog })).toMatchObject([
      { targetPlanId: 'tunebox-family' },
    ]);
  });

  test('the saving is rounded like the share that a switch stores', () => {
    // A seat costs ¥1,205.50 a year, which is stored as ¥1,206 and counts as ¥101 a month.
    const fields = { serviceId: 'newsly', kind: 'family', cycle: 'year', seats: 4 } as const;
    const plans = [...FIXTURE_CATALOG.plans, buildCatalogPlan({ ...fields, priceYen: 4822 })];
    const catalog = indexCatalog({ ...FIXTURE_CATALOG, plans });

    expect(listSuggestions([buildRecordForPlan('newsly-standard')], { catalog })).toMatchObject([
      { type: 'family', savingYenMonthly: 500 - 101 },
    ]);
  });

  test('none is suggested to someone on a family plan', () => {
    expect(listSuggestions([buildRecordForPlan('tunebox-family')])).toEqual([]);
  });
});

describe('overlaps', () => {
  const cheap = buildRecordForPlan('tunebox-individual', { id: 'cheap' });
  const expensive = buildRecordForPlan('melodia-standard', { id: 'expensive' });

  /** Returns pairs of the dropped and the retained subscription id. */
  function listOverlaps(...parameters: Parameters<typeof listSuggestions>) {
    return listSuggestions(...parameters)
      .filter(({ type }) => type === 'overlap')
      .map((suggestion) => [suggestion.subscriptionId, suggestion.overlappingSubscriptionId]);
  }

  test('the more expensive of two is dropped, without any answer', () => {
    expect(listOverlaps([expensive, cheap])).toEqual([['expensive', 'cheap']]);
  });

  test('a Keep item stays although it is more expensive', () => {
    expect(listOverlaps([cheap, { ...expensive, keep: true }])).toEqual([['cheap', 'expensive']]);
  });

  test('a free subscription is not dropped', () => {
    expect(
      listOverlaps([
        { ...cheap, priceYen: 0 },
        { ...expensive, keep: true },
      ]),
    ).toEqual([]);
  });

  test('a subscription whose plan left the catalog overlaps nothing', () => {
    expect(listOverlaps([cheap, { ...expensive, planId: 'old' }])).toEqual([]);
  });

  test('two Keep items both stay', () => {
    expect(listOverlaps([cheap, expensive].map((record) => ({ ...record, keep: true })))).toEqual(
      [],
    );
  });

  test('the earlier created stays at an equal price', () => {
    const newer = { ...cheap, id: 'newer', createdAt: '2027-01-05T00:00:00.000Z' };

    expect(listOverlaps([newer, cheap])).toEqual([['newer', 'cheap']]);
  });

  test('of three, both dropped ones name the one that stays', () => {
    const third = { ...expensive, id: 'third', priceYen: 2000 };

    expect(listOverlaps([third, expensive, cheap])).toEqual([
      ['third', 'cheap'],
      ['expensive', 'cheap'],
    ]);
  });

  test('nothing is dropped in favour of a subscription with a cancel suggestion', () => {
    expect(listOverlaps([cheap, expensive], { answer: 'none' })).toEqual([]);
  });
});
