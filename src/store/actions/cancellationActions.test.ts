import { buildSubscriptionRecord } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { createAppStore } from '../createAppStore';
import { selectTotalSaved } from '../selectors/historySelectors';
import { selectPendingCancellation } from '../selectors/stateSelectors';
import {
  selectMonthlyTotal,
  selectUnconfirmedCancellations,
} from '../selectors/subscriptionSelectors';

const ID = 'subscription';
const TODAY = '2027-01-11';
const record = buildSubscriptionRecord({ id: ID });

function createStore() {
  return createTestStore({ subscriptions: [record] });
}

describe('the cancellation question', () => {
  test('survives a restart', () => {
    const { services, actions } = createStore();
    actions.startCancellation(ID);
    actions.markCancellationPageOpened(ID);

    expect(selectPendingCancellation(createAppStore(services).getState())).toMatchObject({
      subscriptionId: ID,
      isPageOpened: true,
    });
  });

  test('is queued once per subscription', () => {
    const { actions, getData } = createStore();

    actions.startCancellation(ID);
    actions.startCancellation(ID);

    expect(getData().pendingCancellations).toHaveLength(1);
  });

  test('leaves the data unchanged when abandoned', () => {
    const { actions, getData } = createStore();
    const dataBefore = getData();
    actions.startCancellation(ID);
    actions.markCancellationPageOpened(ID);

    actions.abandonCancellation(ID);

    expect(getData()).toEqual(dataBefore);
  });

  test('confirms a later date when answered with yes', () => {
    const { actions, getData } = createStore();
    actions.startCancellation(ID);
    actions.markCancellationPageOpened(ID);

    actions.markCancelled(ID, '2027-01-19');

    expect(getData()).toMatchObject({
      subscriptions: [{ isCancellationConfirmed: true }],
      pendingCancellations: [],
    });
  });
});

describe('markCancelled', () => {
  test('keeps the confirmation when a later date is moved', () => {
    const subscriptions = [{ ...record, cancelDate: '2027-01-19', isCancellationConfirmed: true }];
    const { actions, getData } = createTestStore({ subscriptions });

    actions.markCancelled(ID, '2027-01-18');

    expect(getData().subscriptions).toMatchObject([{ isCancellationConfirmed: true }]);
  });

  test('writes a cancel event that saves the monthly price', () => {
    const { actions, getData } = createStore();

    actions.markCancelled(ID, TODAY);

    expect(getData().reviewEvents).toMatchObject([
      { type: 'cancel', savedName: 'Gym', beforeYen: 1000, afterYen: 0 },
    ]);
  });

  test('needs no confirmation when dated today', () => {
    const { actions, select } = createStore();

    actions.markCancelled(ID, TODAY);

    expect(select(selectUnconfirmedCancellations)).toEqual([]);
  });

  test('moves the date without a second event when repeated', () => {
    const { actions, getData } = createStore();
    actions.markCancelled(ID, '2027-01-19');

    actions.markCancelled(ID, TODAY);

    expect(getData()).toMatchObject({
      subscriptions: [{ cancelDate: TODAY }],
      reviewEvents: [{ type: 'cancel' }],
    });
  });

  test('its undo removes the date and the event, and does not ask again', () => {
    const { actions, getData } = createStore();
    actions.startCancellation(ID);

    actions.markCancelled(ID, TODAY)?.();

    expect(getData()).toMatchObject({
      subscriptions: [record],
      reviewEvents: [],
      pendingCancellations: [],
    });
  });

  test('its undo keeps a note that was written since', () => {
    const { actions, getData } = createStore();
    const undo = actions.markCancelled(ID, TODAY);
    actions.setNote(ID, 'Locker 12');

    undo?.();

    expect(getData().subscriptions).toEqual([{ ...record, note: 'Locker 12' }]);
  });

  test('its undo does not restore a subscription that was deleted since', () => {
    const { actions, getData } = createStore();
    const undo = actions.markCancelled(ID, TODAY);
    actions.deleteSubscription(ID);

    undo?.();

    expect(getData().subscriptions).toEqual([]);
  });
});

describe('a cancellation dated ahead', () => {
  function createCancelledStore(now: string) {
    const testStore = createStore();
    testStore.actions.markCancelled(ID, '2027-01-19');
    testStore.setNow(now);
    return testStore;
  }

  test.each([
    ['2027-01-18T23:59', 1000],
    ['2027-01-19T00:00', 0],
  ])('at %s gives the total %i', (now, expected) => {
    expect(createCancelledStore(now).select(selectMonthlyTotal)).toBe(expected);
  });

  test.each([
    ['2027-01-18T23:59', 0],
    ['2027-01-19T00:00', 1],
  ])('at %s has %i confirmations due', (now, expected) => {
    expect(createCancelledStore(now).select(selectUnconfirmedCancellations)).toHaveLength(expected);
  });

  test('is no longer asked about once confirmed', () => {
    const { actions, select } = createCancelledStore('2027-01-19T10:00');

    actions.confirmCancellation(ID);

    expect(select(selectUnconfirmedCancellations)).toEqual([]);
  });

  test('loses its event when withdrawn', () => {
    const { actions, getData } = createCancelledStore('2027-01-19T10:00');

    actions.withdrawCancellation(ID);

    expect(getData()).toMatchObject({ subscriptions: [record], reviewEvents: [] });
  });

  test('loses its event when resumed before the date', () => {
    const { actions, getData } = createCancelledStore('2027-01-18T10:00');

    actions.resumeSubscription(ID);

    expect(getData()).toMatchObject({ subscriptions: [record], reviewEvents: [] });
  });

  test('keeps its event but saves nothing when resumed after the date', () => {
    const { actions, getData, select } = createCancelledStore('2027-03-01T10:00');

    actions.resumeSubscription(ID);

    expect(getData().reviewEvents).toHaveLength(1);
    expect(select(selectTotalSaved)).toBe(0);
  });

  test('saves again when the resume is undone', () => {
    const { actions, select } = createCancelledStore('2027-03-01T10:00');

    actions.resumeSubscription(ID)?.();

    expect(select(selectTotalSaved)).toBe(1000);
  });
});
