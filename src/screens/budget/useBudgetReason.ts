import { useFormatPlanTerms } from '../../components/suggestions/useSuggestionTexts';
import type { CatalogPlan } from '../../domain/catalog/catalogSchema';
import { findPlan } from '../../domain/catalog/indexCatalog';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { getPlanSwitchReason } from '../../domain/suggestions/eligiblePlans';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { selectLatestAnswers } from '../../store/selectors/usageSelectors';
import { useAppStore } from '../../store/useAppStore';

/** Says why `subscription` stays, switches to `targetPlan` or is dropped. */
export function useBudgetReason(
  subscription: Subscription,
  targetPlan: CatalogPlan | null,
  isDropped: boolean,
): string {
  const { t } = useLocalization();
  const formatPlanTerms = useFormatPlanTerms();
  const catalog = useAppStore(selectCatalog);
  const answer = useAppStore((state) => selectLatestAnswers(state).get(subscription.id)?.answer);
  const currentPlan = findPlan(catalog, subscription.planId);

  if (subscription.keep) {
    return t('budget.reason.keep');
  }
  if (currentPlan && targetPlan) {
    const terms = formatPlanTerms(targetPlan);
    const isLowerTier = getPlanSwitchReason(currentPlan, targetPlan, catalog) === 'lowerTier';
    if (isLowerTier && subscription.category === 'cloud') {
      return t('review.terms.lessStorage', { terms });
    }
    return isLowerTier ? t('budget.reason.lowerTier', { terms }) : terms;
  }
  if (answer === undefined) {
    return isDropped ? t('budget.reason.noRoomUnanswered') : t('budget.reason.unanswered');
  }
  const usage = t(`budget.reason.${answer}`);
  return isDropped && answer !== 'none' ? t('budget.reason.noRoom', { usage }) : usage;
}
