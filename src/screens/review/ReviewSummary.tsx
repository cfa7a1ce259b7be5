import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Tag } from '../../components/primitives/Tag';
import { TotalChangeCard } from '../../components/suggestions/TotalChangeCard';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectMonthlyTotal } from '../../store/selectors/subscriptionSelectors';
import {
  selectHiddenSuggestions,
  selectMaximumSaving,
  selectSuggestionCount,
} from '../../store/selectors/suggestionSelectors';
import { selectCheckInQueue } from '../../store/selectors/usageSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';
import { CheckInCard } from './CheckInCard';
import { useSelectionContext } from './selectionContext';

/** Everything above the suggestions: the total, the check-in and the empty states. */
export function ReviewSummary() {
  const { projection } = useSelectionContext();
  const { t } = useLocalization();
  const hasSuggestions = useAppStore((state) => selectSuggestionCount(state) > 0);
  const checkInQueue = useAppStore(selectCheckInQueue);
  const monthlyTotalYen = useAppStore(selectMonthlyTotal);
  const isCheckInDue = checkInQueue.length > 0;

  return (
    <View style={styles.summary}>
      <TotalChangeCard
        label={t(hasSuggestions ? 'review.projectedTotal' : 'review.currentTotal')}
        totalYen={projection.monthlyTotalYen}
        previousTotalYen={monthlyTotalYen}
      >
        {hasSuggestions && <SavingTag savingYenYearly={projection.savingYenYearly} />}
      </TotalChangeCard>
      {isCheckInDue && <CheckInCard subscriptions={checkInQueue} isCompact={hasSuggestions} />}
      {!hasSuggestions && !isCheckInDue && <NoSuggestionsState />}
    </View>
  );
}

function SavingTag({ savingYenYearly }: { savingYenYearly: number }) {
  const { t } = useLocalization();
  const maximumSavingYen = useAppStore(selectMaximumSaving);
  if (savingYenYearly > 0) {
    const label = t('review.yearlySaving', { amount: formatYen(savingYenYearly) });
    return <Tag tone="success" label={label} />;
  }
  const amount = formatYen(maximumSavingYen);
  return (
    <Tag
      label={maximumSavingYen > 0 ? t('review.maximumSaving', { amount }) : t('review.tickHint')}
    />
  );
}

function NoSuggestionsState() {
  const { t } = useLocalization();
  const { showSuggestions } = useAppActions();
  const hiddenSuggestions = useAppStore(selectHiddenSuggestions);
  if (hiddenSuggestions.length === 0) {
    return (
      <EmptyState
        icon="check-decagram-outline"
        tone="success"
        title={t('review.noSuggestions.title')}
        message={t('review.noSuggestions.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('review.allHidden.title')}
      message={t('review.allHidden.message')}
    >
      <Button
        label={t('review.showAllAgain')}
        variant="secondary"
        onPress={() => showSuggestions(hiddenSuggestions)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.sm },
});
