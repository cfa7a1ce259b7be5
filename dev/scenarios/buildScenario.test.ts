import catalogJson from '../../catalog/catalog.json';
import { catalogFileSchema } from '../../src/domain/catalog/catalogSchema';
import { indexCatalog } from '../../src/domain/catalog/indexCatalog';
import { storedDataSchema } from '../../src/domain/data/dataSchema';
import { getSubscriptionState } from '../../src/domain/subscriptions/resolveSubscription';
import { buildSuggestions } from '../../src/domain/suggestions/buildSuggestions';
import { buildScenario, SCENARIO_NAMES } from './buildScenario';

const TODAY = '2027-01-11';
const OPTIONS = {
  catalogFile: catalogFileSchema.parse(catalogJson),
  language: 'en',
  now: new Date(`${TODAY}T10:00`),
  subscriptionCount: 40,
  answerYearCount: 0,
} as const;

test.each(SCENARIO_NAMES)('the %s scenario is valid stored data', (name) => {
  const data = buildScenario(name, OPTIONS);

  expect(storedDataSchema.parse(data)).toEqual(data);
});

test.each(['sample', 'extreme'] as const)(
  'the %s scenario has every subscription state',
  (name) => {
    const { subscriptions } = buildScenario(name, OPTIONS);

    const states = subscriptions.map((record) => getSubscriptionState(record, TODAY));

    expect(new Set(states)).toEqual(new Set(['trial', 'active', 'cancelling', 'cancelled']));
  },
);

test('the sample scenario yields every suggestion type', () => {
  const { subscriptions, usageAnswers } = buildScenario('sample', OPTIONS);

  const types = buildSuggestions({
    records: subscriptions,
    usageAnswers,
    catalog: indexCatalog(OPTIONS.catalogFile),
    status: 'worker',
    today: TODAY,
  }).map(({ type }) => type);

  expect(new Set(types)).toEqual(new Set(['cancel', 'cheaperPlan', 'overlap', 'family']));
});

test('the generated scenario has subscriptionCount subscriptions', () => {
  expect(buildScenario('generated', OPTIONS).subscriptions).toHaveLength(40);
});

test('the generated scenario is deterministic', () => {
  expect(buildScenario('generated', OPTIONS)).toEqual(buildScenario('generated', OPTIONS));
});

test('answerYearCount gives a monthly subscription 12 answers a year', () => {
  const data = buildScenario('generated', { ...OPTIONS, answerYearCount: 2 });
  const record = data.subscriptions.find(({ cycle }) => cycle === 'month');

  const answers = data.usageAnswers.filter(({ subscriptionId }) => subscriptionId === record?.id);

  expect(answers).toHaveLength(24);
});
