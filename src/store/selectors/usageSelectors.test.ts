import { buildSubscriptionRecord, buildUsageAnswer } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { selectRecentAnswers } from './usageSelectors';

test.each(['subscription', 'unanswered'])(
  'selectRecentAnswers returns a stable reference for the id %s',
  (subscriptionId) => {
    const { store } = createTestStore({
      subscriptions: [buildSubscriptionRecord({ id: 'subscription' })],
      usageAnswers: [buildUsageAnswer()],
    });
    const answers = selectRecentAnswers(store.getState(), subscriptionId);

    expect(selectRecentAnswers(store.getState(), subscriptionId)).toBe(answers);
  },
);
