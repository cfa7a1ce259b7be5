import fc from 'fast-check';

import { PROPERTY_OPTIONS, recordArbitrary } from '../../../test/arbitraries';
import { buildUsageAnswer } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { buildRecordForPlan } from '../../../test/fixtureCatalog';
import { calculateProjection } from '../../domain/suggestions/reviewChanges';
import type { ResolvedSuggestion } from '../../domain/suggestions/suggestionLists';
import {
  EMPTY_SELECTION,
  listSelectedChanges,
  toggleSuggestion,
} from '../../domain/suggestions/suggestionSelection';
import { selectMonthlyTotal } from './subscriptionSelectors';
import {
  selectMaximumSaving,
  selectSuggestionGroups,
  selectSuggestions,
} from './suggestionSelectors';

const TODAY = '2027-01-11';

/** The video has a 400 yen and a 200 yen suggestion, and the music a family suggestion. */
function createStore() {
  return createTestStore({
    subscriptions: [
      buildRecordForPlan('streamly-standard', { id: 'video' }),
      buildRecordForPlan('tunebox-individual', { id: 'music' }),
    ],
    usageAnswers: [buildUsageAnswer({ subscriptionId: 'video', answer: 'few' })],
  });
}

function toggleAll(suggestions: ResolvedSuggestion[], shareCount?: number) {
  return suggestions.reduce(
    (selection, suggestion) => toggleSuggestion(selection, suggestion, shareCount),
    EMPTY_SELECTION,
  );
}

test("the maximum saving counts each subscription's best non-family suggestion", () => {
  expect(createStore().select(selectMaximumSaving)).toBe(400);
});

test('groups are ordered by type and none is empty', () => {
  const groups = createStore().select(selectSuggestionGroups);

  expect(groups.map(({ type }) => type)).toEqual(['cheaperPlan', 'family']);
});

test('a student plan is suggested only while the status is student', () => {
  const { actions, select } = createStore();
  const listReasons = () => select(selectSuggestions).map(({ reason }) => reason);

  actions.updateSettings({ status: 'student' });
  expect(listReasons()).toContain('student');

  actions.updateSettings({ status: 'worker' });
  expect(listReasons()).not.toContain('student');
});

test('selecting a suggestion deselects the other one of its subscription', () => {
  const suggestions = createStore()
    .select(selectSuggestions)
    .filter(({ subscriptionId }) => subscriptionId === 'video');

  expect(listSelectedChanges(suggestions, toggleAll(suggestions))).toMatchObject([
    { targetPlan: { id: 'streamly-yearly' } },
  ]);
});

test('toggling a suggestion twice deselects it', () => {
  const suggestions = createStore().select(selectSuggestions).slice(0, 1);

  expect(toggleAll([...suggestions, ...suggestions])).toEqual(EMPTY_SELECTION);
});

test('the projection uses the family share count and the real yearly price', () => {
  const { select, getData } = createStore();
  const suggestions = select(selectSuggestions);

  const changes = listSelectedChanges(suggestions, toggleAll(suggestions, 2));

  expect(calculateProjection(getData().subscriptions, changes, TODAY)).toEqual({
    monthlyTotalYen: 1000 + 840,
    savingYenMonthly: 200 + 140,
    savingYenYearly: 2400 + 1680,
  });
});

test('a selected overlap is ignored once the retained subscription gets a cancel suggestion', () => {
  const { actions, select } = createTestStore({
    subscriptions: [
      buildRecordForPlan('tunebox-individual', { id: 'retained' }),
      buildRecordForPlan('melodia-standard'),
    ],
  });
  const selection = toggleAll(select(selectSuggestions).filter(({ type }) => type === 'overlap'));

  actions.answerUsage('retained', 'none');

  expect(selection.size).toBe(1);
  expect(listSelectedChanges(select(selectSuggestions), selection)).toEqual([]);
});

test('the projected total equals the total once every selected suggestion is applied', () => {
  const entryArbitrary = fc.record({
    record: recordArbitrary,
    answer: fc.constantFrom('weekly', 'few', 'none'),
  });
  fc.assert(
    fc.property(
      fc.array(entryArbitrary, { minLength: 4 }),
      fc.infiniteStream(fc.boolean()),
      fc.integer({ min: 2, max: 6 }),
      (entries, selectionFlags, shareCount) => {
        const { actions, select, getData } = createTestStore({
          subscriptions: entries.map(({ record }) => record),
          usageAnswers: entries.map(({ record, answer }) =>
            buildUsageAnswer({ subscriptionId: record.id, answer }),
          ),
          settings: { status: 'student' },
        });
        const suggestions = select(selectSuggestions);
        const selected = suggestions.filter(() => selectionFlags.next().value === true);
        const changes = listSelectedChanges(suggestions, toggleAll(selected, shareCount));
        const projection = calculateProjection(getData().subscriptions, changes, TODAY);

        actions.applyChanges(changes, 'en');
        for (const { subscriptionId } of getData().pendingCancellations) {
          actions.markCancelled(subscriptionId, TODAY);
        }

        expect(select(selectMonthlyTotal)).toBe(projection.monthlyTotalYen);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
