import type { CatalogPlan } from '../../domain/catalog/catalogSchema';
import { getRenewalDate } from '../../domain/dates/chargeSchedule';
import { getLocalizedName } from '../../domain/subscriptions/displayNames';
import { getFamilyShareOption } from '../../domain/suggestions/familyShares';
import type { ResolvedSuggestion } from '../../domain/suggestions/suggestionLists';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useDisplayNames } from '../subscriptions/useDisplayNames';

interface SuggestionTexts {
  /** The subscription's name. */
  name: string;
  /** What following the suggestion does, such as "Switch to Basic". */
  action: string;
  reason: string;
  /** The target plan with its price, or the charge that a cancellation avoids. */
  terms: string;
}

/** Returns a function that names a plan with its price, which is upfront for a yearly plan. */
export function useFormatPlanTerms(): (plan: CatalogPlan) => string {
  const { t, language } = useLocalization();
  return (plan) =>
    t(`review.terms.${plan.cycle}`, {
      plan: getLocalizedName(plan, language),
      price: formatYen(plan.priceYen),
    });
}

/** `shareCount` applies to a family suggestion and defaults to the plan's `seats`. */
export function useSuggestionTexts(
  suggestion: ResolvedSuggestion,
  shareCount: number | null = null,
): SuggestionTexts {
  const { subscription, targetPlan, overlappingSubscription } = suggestion;
  const { t, language, formatNearDate } = useLocalization();
  const { getName } = useDisplayNames();
  const formatPlanTerms = useFormatPlanTerms();
  const today = useAppStore(selectToday);
  const name = getName(subscription);
  const reason = t(`review.reason.${suggestion.reason}`, {
    name: getName(overlappingSubscription ?? subscription),
  });

  if (targetPlan === null) {
    const terms = t('review.terms.nextCharge', {
      price: formatYen(subscription.priceYen),
      date: formatNearDate(getRenewalDate(subscription, today), today),
    });
    return { name, reason, terms, action: t('review.action.cancel', { name }) };
  }

  const action = t('review.action.switch', { plan: getLocalizedName(targetPlan, language) });
  const planTerms = formatPlanTerms(targetPlan);
  if (suggestion.reason === 'lowerTier' && subscription.category === 'cloud') {
    return { name, reason, action, terms: t('review.terms.lessStorage', { terms: planTerms }) };
  }
  if (suggestion.type !== 'family') {
    return { name, reason, action, terms: planTerms };
  }
  const share = getFamilyShareOption(targetPlan, subscription, shareCount ?? targetPlan.seats);
  const terms = t('review.terms.share', {
    terms: planTerms,
    shareCount: share.shareCount,
    amount: formatYen(share.monthlyYen),
  });
  return { name, reason, action, terms };
}
