import { useState } from 'react';

import type { UsageFrequency } from '../../domain/usage/usageSchema';
import { useServices } from '../../services/useServices';
import { selectSubscriptionsById } from '../../store/selectors/subscriptionSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';
import { useCloseSheetWhen } from '../useCloseSheetWhen';
import { useAnswerToast } from './useAnswerToast';

/** Steps through one question for each of `subscriptionIds`, then closes the sheet. */
export function useUsageQuestions(subscriptionIds: string[]) {
  const { haptics } = useServices();
  const { answerUsage } = useAppActions();
  const closeSheet = useFlowStore((state) => state.closeSheet);
  const showAnswerToast = useAnswerToast();
  const subscriptionsById = useAppStore(selectSubscriptionsById);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);

  const subscriptions = subscriptionIds.flatMap((id) => subscriptionsById.get(id) ?? []);
  const subscription = subscriptions[questionIndex];
  useCloseSheetWhen(subscription === undefined);

  function finishQuestions(ids: string[]) {
    closeSheet();
    if (ids.length > 0) {
      showAnswerToast(ids);
    }
  }

  function showNextQuestion(ids: string[]) {
    if (questionIndex + 1 < subscriptions.length) {
      setAnsweredIds(ids);
      setQuestionIndex(questionIndex + 1);
    } else {
      finishQuestions(ids);
    }
  }

  function answerQuestion(answer: UsageFrequency) {
    if (subscription && answerUsage(subscription.id, answer)) {
      haptics.playLightImpact();
      showNextQuestion([...answeredIds, subscription.id]);
    }
  }

  return {
    subscription,
    questionIndex,
    questionCount: subscriptions.length,
    answerQuestion,
    skipQuestion: () => showNextQuestion(answeredIds),
    showPreviousQuestion: () => setQuestionIndex(questionIndex - 1),
    closeQuestions: () => finishQuestions(answeredIds),
  };
}
