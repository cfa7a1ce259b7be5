import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { useScrollContentStyle } from '../../components/layout/contentColumn';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListGroupItem } from '../../components/primitives/ListGroupItem';
import { Text } from '../../components/primitives/Text';
import type { BudgetResult } from '../../domain/budget/rebuildBudget';
import { useLocalization } from '../../i18n/localization';
import { selectBudgetSubscriptions } from '../../store/selectors/budgetSelectors';
import { selectListedSubscriptions } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';
import { BudgetRow } from './BudgetRow';
import {
  type BudgetListRow,
  type BudgetSection,
  buildBudgetRows,
  listBudgetEntries,
} from './budgetRows';

interface BudgetListProps {
  header: ReactElement;
  result: BudgetResult | null;
}

export function BudgetList({ header, result }: BudgetListProps) {
  const contentStyle = useScrollContentStyle();
  const subscriptions = useAppStore(selectBudgetSubscriptions);
  // The rows render at a lower priority than the input and the total above them.
  const deferredResult = useDeferredValue(result);
  const rows = useMemo(
    () => buildBudgetRows(listBudgetEntries(subscriptions, deferredResult)),
    [subscriptions, deferredResult],
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={ScopeNote}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

function renderRow({ item: row }: ListRenderItemInfo<BudgetListRow>) {
  if (row.kind === 'header') {
    return <BudgetSectionHeader section={row.key} />;
  }
  return (
    <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
      <BudgetRow
        subscription={row.subscription}
        targetPlanId={row.targetPlanId}
        isDropped={row.section === 'dropped'}
      />
    </ListGroupItem>
  );
}

function BudgetSectionHeader({ section }: { section: BudgetSection }) {
  const { t } = useLocalization();
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={t(`budget.section.${section}`)} />
    </View>
  );
}

/** Explains why the budget's total differs from Home's, if it does. */
const ScopeNote = memo(function ScopeNote() {
  const { t } = useLocalization();
  const states = useAppStore(selectListedSubscriptions).map(({ state }) => state);
  const notes = [
    states.includes('trial') && t('budget.trialsCounted'),
    states.includes('cancelling') && t('budget.endingLeftOut'),
  ];
  return (
    <Text variant="detail" color="muted" style={styles.note}>
      {notes.filter(Boolean).join('\n')}
    </Text>
  );
});

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.sm },
  note: { marginTop: spacing.md },
});
