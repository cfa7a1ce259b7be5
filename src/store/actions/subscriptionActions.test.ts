import {
  buildReviewEvent,
  buildSubscriptionInput,
  buildSubscriptionRecord,
  buildUsageAnswer,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { selectMonthlyTotal } from '../selectors/subscriptionSelectors';
import { selectDueQuestions } from '../selectors/usageSelectors';

const ID = 'subscription';
const record = buildSubscriptionRecord({ id: ID });

function createFullStore() {
  const otherRecords = Array.from({ length: 1999 }, () => buildSubscriptionRecord());
  return createTestStore({ subscriptions: [record, ...otherRecords] });
}

test("adding a subscription writes this month's snapshot", () => {
  const { actions, getData } = createTestStore();

  actions.addSubscription(buildSubscriptionInput({ priceYen: 500 }));

  expect(getData().monthlySnapshots).toEqual([{ month: '2027-01', totalYen: 500 }]);
});

test('the 2,001st subscription is refused', () => {
  expect(createFullStore().actions.addSubscription(buildSubscriptionInput())).toEqual({
    status: 'limitReached',
  });
});

test('an edit updates the total', () => {
  const { actions, select } = createTestStore({ subscriptions: [record] });

  actions.editSubscription(ID, buildSubscriptionInput({ priceYen: 1100 }));

  expect(select(selectMonthlyTotal)).toBe(1100);
});

test('an invalid record is never saved', () => {
  const { actions, getData } = createTestStore({ subscriptions: [record] });

  expect(() => actions.setNote(ID, 'a'.repeat(501))).toThrow('note');
  expect(getData().subscriptions).toEqual([record]);
});

describe('deleteSubscription', () => {
  const rows = {
    subscriptions: [record, buildSubscriptionRecord({ id: 'other' })],
    usageAnswers: [buildUsageAnswer()],
    reviewEvents: [buildReviewEvent()],
    dismissedSuggestions: [{ subscriptionId: ID, type: 'cancel' as const, targetPlanId: null }],
    scheduledNotifications: [{ id: 'usage', subscriptionId: ID, at: '2027-01-17T00:00:00.000Z' }],
  };

  test('deletes the dependent rows and keeps the review events', () => {
    const { actions, getData } = createTestStore(rows);
    actions.startCancellation(ID);

    actions.deleteSubscription(ID);

    expect(getData()).toMatchObject({
      subscriptions: [{ id: 'other' }],
      usageAnswers: [],
      dismissedSuggestions: [],
      pendingCancellations: [],
      scheduledNotifications: [],
      reviewEvents: rows.reviewEvents,
    });
  });

  test('its undo restores every row', () => {
    const { actions, getData } = createTestStore(rows);

    actions.deleteSubscription(ID)?.();

    expect(getData()).toMatchObject(rows);
  });

  test('its undo keeps a later change to another subscription', () => {
    const { actions, getData } = createTestStore(rows);
    const undo = actions.deleteSubscription(ID);
    actions.setKeep('other', true);

    undo?.();

    expect(getData().subscriptions).toMatchObject([{ id: ID }, { id: 'other', keep: true }]);
  });

  test('a repeated undo duplicates nothing', () => {
    const { actions, getData } = createTestStore(rows);
    const undo = actions.deleteSubscription(ID);

    undo?.();
    undo?.();

    expect(getData()).toMatchObject(rows);
  });

  test('its undo is refused if it would exceed the limit', () => {
    const { actions } = createFullStore();
    const undo = actions.deleteSubscription(ID);
    actions.addSubscription(buildSubscriptionInput());

    expect(undo?.()).toBe(false);
  });
});

describe('answerUsage', () => {
  test('an early answer closes the question for the next charge', () => {
    const { actions, select, setNow } = createTestStore({ subscriptions: [record] });

    actions.answerUsage(ID, 'weekly');
    setNow('2027-01-18T10:00');

    expect(select(selectDueQuestions)).toEqual([]);
  });

  test('an answer for a deleted subscription is ignored', () => {
    const { actions, getData } = createTestStore();

    actions.answerUsage(ID, 'weekly');

    expect(getData().usageAnswers).toEqual([]);
  });
});

describe('continueTrial', () => {
  const trialRecord = { ...record, trialEndDate: '2027-01-13' };

  test('adds the subscription to the total', () => {
    const { actions, select } = createTestStore({ subscriptions: [trialRecord] });

    actions.continueTrial(ID);

    expect(select(selectMonthlyTotal)).toBe(1000);
  });

  test('writes one cost event, even if repeated', () => {
    const { actions, getData } = createTestStore({ subscriptions: [trialRecord] });

    actions.continueTrial(ID);
    actions.continueTrial(ID);

    expect(getData().reviewEvents).toMatchObject([
      { type: 'trialContinue', beforeYen: 0, afterYen: 1000 },
    ]);
  });
});
