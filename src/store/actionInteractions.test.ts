import { createTestStore } from '../../test/createTestStore';
import {
  buildCatalogUpdate,
  buildRecordForPlan,
  getFixtureProduct,
} from '../../test/fixtureCatalog';
import { selectMonthSeries } from './selectors/historySelectors';
import { selectMonthlyTotal, selectSubscription } from './selectors/subscriptionSelectors';
import { selectSuggestions } from './selectors/suggestionSelectors';
import { selectLatestAnswers } from './selectors/usageSelectors';

const ID = 'video';

function createStore(overrides, now) {
  const subscriptions = [buildRecordForPlan('streamly-standard', { id: ID, ...overrides })];
  const testStore = createTestStore({ subscriptions, lastChangeMonth: '2027-01' }, now);
  return {
    ...testStore,
    getSubscription: () => selectSubscription(testStore.store.getState(), ID),
    switchPlan: (planId) => {
      const targetPlan = getFixtureProduct(planId).plan;
      const change = { type: 'cheaperPlan', subscriptionId: ID, targetPlan };
      return testStore.actions.applyChanges([change], 'en');
    },
    updateStandardPrice: (priceYen) => {
      testStore.actions.installCatalog(buildCatalogUpdate({ 'streamly-standard': priceYen }));
      testStore.actions.updateCatalogPrices();
    },
  };
}

describe('a plan switch', () => {
  test.each([
    ['on the 31st', {}, '2027-03-31'],
    ['on the 31st through Google Play', { billingProvider: 'google' }, '2027-03-28'],
    ['in a trial', { trialEndDate: '2027-04-02', billingAnchorDate: '2027-04-02' }, '2027-04-02'],
  ])('to a yearly plan keeps the next charge of a subscription %s', (_, overrides, expected) => {
    const fields = { billingAnchorDate: '2027-01-31', ...overrides };
    const { switchPlan, getSubscription } = createStore(fields, '2027-03-10T10:00');

    switchPlan('streamly-yearly');

    expect(getSubscription().nextChargeDate).toBe(expected);
  });

  test('that follows the answer few leaves no suggestion to cancel', () => {
    const { actions, switchPlan, select } = createStore();
    actions.answerUsage(ID, 'few');

    switchPlan('streamly-basic');

    expect(select(selectSuggestions)).toEqual([]);
  });

  test('within a cycle in February keeps the charge day 31', () => {
    const fields = { billingAnchorDate: '2027-01-31' };
    const { switchPlan, setNow, getSubscription } = createStore(fields, '2027-02-10T10:00');

    switchPlan('streamly-basic');
    setNow('2027-03-01T10:00');

    expect(getSubscription().nextChargeDate).toBe('2027-03-31');
  });

  test("undone in the next month leaves the previous month's snapshot final", () => {
    const { switchPlan, setNow, select } = createStore({}, '2027-01-31T23:59');
    const undo = switchPlan('streamly-basic');
    setNow('2027-02-01T00:01');

    undo();

    expect(select(selectMonthSeries).map(({ totalYen }) => totalYen)).toEqual([800, 1200]);
  });

  test('undone after a price change returns to the plan at its new price', () => {
    const { switchPlan, updateStandardPrice, select } = createStore();
    const undo = switchPlan('streamly-basic');
    updateStandardPrice(1500);

    undo();

    expect(select(selectMonthlyTotal)).toBe(1500);
  });
});

describe('a price change while a subscription is cancelled', () => {
  test.each(['resumeSubscription', 'withdrawCancellation'])('applies after %s', (actionName) => {
    const { actions, updateStandardPrice, select } = createStore({ cancelDate: '2027-01-05' });
    updateStandardPrice(1500);

    actions[actionName](ID);

    expect(select(selectMonthlyTotal)).toBe(1500);
  });

  test('leaves a typed price after resuming', () => {
    const fields = { cancelDate: '2027-01-05', priceYen: 900 };
    const { actions, updateStandardPrice, select } = createStore(fields);
    updateStandardPrice(1500);

    actions.resumeSubscription(ID);

    expect(select(selectMonthlyTotal)).toBe(900);
  });

  test('is recorded once if the resume is undone and repeated', () => {
    const { actions, updateStandardPrice, getData } = createStore({ cancelDate: '2027-01-05' });
    updateStandardPrice(1500);

    actions.resumeSubscription(ID)();
    actions.resumeSubscription(ID);

    expect(getData().priceChanges).toMatchObject([{ oldYen: 1200, newYen: 1500 }]);
  });
});

test.each([
  ['ahead for the first answer', '2028-01-11T10:00', '2027-01-11T10:00'],
  ['back for the second answer', '2027-01-11T10:00', '2026-06-11T10:00'],
])('the second answer is the latest with the clock set %s', (_, firstNow, secondNow) => {
  const { actions, setNow, select } = createStore({ billingAnchorDate: '2026-01-20' }, firstNow);
  actions.answerUsage(ID, 'none');
  setNow(secondNow);

  actions.answerUsage(ID, 'weekly');

  expect(select(selectLatestAnswers).get(ID).answer).toBe('weekly');
});
