import { buildSubscriptionInput, buildUsageAnswer } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { buildRecordForPlan, getFixtureProduct } from '../../../test/fixtureCatalog';
import { selectPendingCancellation } from '../selectors/stateSelectors';
import { selectSubscription } from '../selectors/subscriptionSelectors';
import { selectHiddenSuggestions, selectSuggestionCount } from '../selectors/suggestionSelectors';

const video = buildRecordForPlan('streamly-standard', { id: 'video' });
const music = buildRecordForPlan('tunebox-individual', { id: 'music' });

const yearlySwitch = {
  type: 'cheaperPlan',
  subscriptionId: 'video',
  targetPlan: getFixtureProduct('streamly-yearly').plan,
} as const;
const musicOverlap = { type: 'overlap', subscriptionId: 'music' } as const;

describe('applyChanges', () => {
  function createStore() {
    return createTestStore({ subscriptions: [video, music] });
  }

  test('a plan switch updates the record and keeps the next charge date', () => {
    const { store, actions } = createStore();

    actions.applyChanges([yearlySwitch], 'en');

    expect(selectSubscription(store.getState(), 'video')).toMatchObject({
      planId: 'streamly-yearly',
      savedPlanName: 'Standard Yearly',
      priceYen: 12000,
      cycle: 'year',
      nextChargeDate: '2027-01-20',
    });
  });

  test('a plan switch writes one event, even if repeated', () => {
    const { actions, getData } = createStore();

    actions.applyChanges([yearlySwitch], 'en');
    actions.applyChanges([yearlySwitch], 'en');

    expect(getData().reviewEvents).toMatchObject([
      { type: 'cheaperPlan', beforeYen: 1200, afterYen: 1000 },
    ]);
  });

  test("a family switch records the user's share as the price", () => {
    const { actions, getData } = createStore();
    const targetPlan = getFixtureProduct('tunebox-family').plan;

    actions.applyChanges(
      [{ type: 'family', subscriptionId: 'music', targetPlan, shareCount: 4 }],
      'en',
    );

    expect(getData().subscriptions[1]).toMatchObject({ priceYen: 420, catalogPriceYen: 1680 });
  });

  test('a plan switch leaves a trial running', () => {
    const trial = { ...video, trialEndDate: '2027-01-20', billingAnchorDate: '2027-01-20' };
    const { store, actions } = createTestStore({ subscriptions: [trial] });

    actions.applyChanges([yearlySwitch], 'en');

    expect(selectSubscription(store.getState(), 'video')).toMatchObject({
      state: 'trial',
      nextChargeDate: '2027-01-20',
    });
  });

  test('a cancellation is only queued', () => {
    const { actions, getData } = createStore();

    actions.applyChanges([musicOverlap], 'en');

    expect(getData()).toMatchObject({
      subscriptions: [video, music],
      reviewEvents: [],
      pendingCancellations: [{ subscriptionId: 'music', isPageOpened: false }],
    });
  });

  test('queued cancellations are taken one at a time', () => {
    const { actions, select } = createStore();
    actions.applyChanges([musicOverlap, { type: 'cancel', subscriptionId: 'video' }], 'en');

    actions.markCancelled('music', '2027-01-11');

    expect(select(selectPendingCancellation)?.subscriptionId).toBe('video');
  });

  test('a queued overlap writes an overlap event', () => {
    const { actions, getData } = createStore();
    actions.applyChanges([musicOverlap], 'en');

    actions.markCancelled('music', '2027-01-11');

    expect(getData().reviewEvents).toMatchObject([{ type: 'overlap' }]);
  });

  test('the undo reverts the switches and empties the queue', () => {
    const { actions, getData } = createStore();

    actions.applyChanges([yearlySwitch, musicOverlap], 'en')?.();

    expect(getData()).toMatchObject({
      subscriptions: [video, music],
      reviewEvents: [],
      pendingCancellations: [],
    });
  });

  test('the undo keeps a cancellation that was carried out since', () => {
    const { actions, getData } = createStore();
    const undo = actions.applyChanges([yearlySwitch, musicOverlap], 'en');
    actions.markCancelled('music', '2027-01-11');

    undo?.();

    expect(getData()).toMatchObject({
      subscriptions: [video, { cancelDate: '2027-01-11' }],
      reviewEvents: [{ type: 'overlap' }],
    });
  });
});

describe('a hidden suggestion', () => {
  function createStore() {
    const testStore = createTestStore({
      subscriptions: [video],
      usageAnswers: [buildUsageAnswer({ subscriptionId: 'video', answer: 'weekly' })],
    });
    testStore.actions.hideSuggestion({
      subscriptionId: 'video',
      type: 'cheaperPlan',
      targetPlanId: 'streamly-yearly',
    });
    return testStore;
  }

  test('is not counted', () => {
    expect(createStore().select(selectSuggestionCount)).toBe(0);
  });

  test('can be shown again', () => {
    const { actions, select } = createStore();

    actions.showSuggestions(select(selectHiddenSuggestions));

    expect(select(selectSuggestionCount)).toBe(1);
  });

  test.each([
    ['few', 0],
    ['weekly', 1],
  ] as const)('after the answer %s follows weekly, %i stay hidden', (answer, expected) => {
    const { actions, select } = createStore();

    actions.answerUsage('video', answer);

    expect(select(selectHiddenSuggestions)).toHaveLength(expected);
  });

  test.each([
    ['plan', 'streamly-premium', 1200, 0],
    ['price', 'streamly-standard', 1300, 0],
    ['route only', 'streamly-standard', 1200, 1],
  ])('after an edit of the %s to %s at %i, %i stay hidden', (_, planId, priceYen, expected) => {
    const { actions, getData } = createStore();
    const product = { kind: 'catalog', ...getFixtureProduct(planId), language: 'en' } as const;

    actions.editSubscription(
      'video',
      buildSubscriptionInput({ product, priceYen, route: 'other' }),
    );

    expect(getData().dismissedSuggestions).toHaveLength(expected);
  });

  test('is hidden again when a plan switch is undone', () => {
    const { actions, select } = createStore();

    actions.applyChanges([yearlySwitch], 'en')?.();

    expect(select(selectHiddenSuggestions)).toHaveLength(1);
  });
});
