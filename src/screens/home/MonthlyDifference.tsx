import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { addMonths, toMonthKey } from '../../domain/dates/calendar';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectMonthlyDifference } from '../../store/selectors/historySelectors';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

export function MonthlyDifference() {
  const { t, formatDate } = useLocalization();
  const differenceYen = useAppStore(selectMonthlyDifference);
  const month = formatDate(addMonths(toMonthKey(useAppStore(selectToday)), -1), 'month');

  if (differenceYen === null || differenceYen === 0) {
    return (
      <Text variant="detail" color="muted">
        {differenceYen === null ? t('home.noPreviousMonth') : t('home.noChange', { month })}
      </Text>
    );
  }
  const direction = differenceYen > 0 ? 'up' : 'down';
  const amount = formatYen(Math.abs(differenceYen));
  return (
    <View
      accessible
      aria-label={t(`home.difference.${direction}`, { amount, month })}
      style={styles.row}
    >
      <Tag
        icon={`arrow-${direction}`}
        label={amount}
        tone={direction === 'up' ? 'danger' : 'success'}
      />
      <Text variant="detail" color="muted">
        {t('home.fromMonth', { month })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
