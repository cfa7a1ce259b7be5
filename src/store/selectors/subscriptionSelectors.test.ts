import { buildSubscriptionRecord } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import {
  selectCancelledSubscriptions,
  selectListedSubscriptions,
  selectSubscription,
} from './subscriptionSelectors';

function createStore() {
  return createTestStore({
    subscriptions: [
      buildSubscriptionRecord({ id: 'cancelled-earlier', cancelDate: '2027-01-02' }),
      buildSubscriptionRecord({ id: 'cancelled', cancelDate: '2027-01-11' }),
      buildSubscriptionRecord({ id: 'cancelling', cancelDate: '2027-01-12' }),
      buildSubscriptionRecord({ id: 'active' }),
      buildSubscriptionRecord({
        id: 'trial',
        trialEndDate: '2027-01-13',
        billingAnchorDate: '2027-01-13',
      }),
    ],
  });
}

test('the list holds everything but cancelled subscriptions, soonest charge first', () => {
  const subscriptions = createStore().select(selectListedSubscriptions);

  expect(subscriptions.map(({ id }) => id)).toEqual(['trial', 'active', 'cancelling']);
});

test('cancelled subscriptions are listed latest first', () => {
  const subscriptions = createStore().select(selectCancelledSubscriptions);

  expect(subscriptions.map(({ id }) => id)).toEqual(['cancelled', 'cancelled-earlier']);
});

test('the list keeps its identity when unrelated data changes', () => {
  const { actions, select } = createStore();
  const subscriptions = select(selectListedSubscriptions);

  actions.answerUsage('active', 'few');

  expect(select(selectListedSubscriptions)).toBe(subscriptions);
});

test('the list keeps its identity when the selector runs on another store', () => {
  const { select } = createStore();
  const subscriptions = select(selectListedSubscriptions);

  createStore().select(selectListedSubscriptions);

  expect(select(selectListedSubscriptions)).toBe(subscriptions);
});

test('a subscription keeps its identity when another one changes', () => {
  const { store, actions } = createStore();
  const subscription = selectSubscription(store.getState(), 'active');

  actions.setKeep('trial', true);

  expect(selectSubscription(store.getState(), 'active')).toBe(subscription);
});

test('a trial with no choice is active after its end date', () => {
  const { store, setNow } = createStore();
  expect(selectSubscription(store.getState(), 'trial')?.state).toBe('trial');

  setNow('2027-01-14T00:00');

  expect(selectSubscription(store.getState(), 'trial')?.state).toBe('active');
});
