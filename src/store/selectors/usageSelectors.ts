import {
  findLatestAnswers,
  groupAnswersBySubscription,
  listRecentAnswers,
} from '../../domain/usage/usageAnswers';
import { listCheckInQueue, listDueQuestions } from '../../domain/usage/usageQuestions';
import type { UsageAnswer } from '../../domain/usage/usageSchema';
import type { AppStoreState } from '../appStoreState';
import { createSelector } from './createSelector';
import { selectToday, selectUsageAnswers } from './stateSelectors';
import { selectSubscriptions } from './subscriptionSelectors';

const NO_ANSWERS: UsageAnswer[] = [];
const recentAnswersByGroup = new WeakMap<UsageAnswer[], UsageAnswer[]>();

const selectAnswerGroups = createSelector([selectUsageAnswers], groupAnswersBySubscription);

export const selectLatestAnswers = createSelector([selectUsageAnswers], findLatestAnswers);

export const selectDueQuestions = createSelector(
  [selectSubscriptions, selectAnswerGroups, selectToday],
  listDueQuestions,
);

export const selectCheckInQueue = createSelector(
  [selectSubscriptions, selectLatestAnswers, selectToday],
  listCheckInQueue,
);

/** The subscription's three latest answers, latest first. */
export function selectRecentAnswers(state: AppStoreState, subscriptionId: string): UsageAnswer[] {
  const answers = selectAnswerGroups(state).get(subscriptionId) ?? NO_ANSWERS;
  const recentAnswers = recentAnswersByGroup.get(answers) ?? listRecentAnswers(answers);
  recentAnswersByGroup.set(answers, recentAnswers);
  return recentAnswers;
}
