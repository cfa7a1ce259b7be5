import { StyleSheet, View } from 'react-native';

import { addMonths } from '../../domain/dates/calendar';
import type { MonthKey } from '../../domain/dates/dateSchemas';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';
import { Tag } from '../primitives/Tag';
import { Text } from '../primitives/Text';

interface MonthlyDifferenceProps {
  month: MonthKey;
  /** The change from the month before `month`, or null if that month has no total. */
  differenceYen: number | null;
  /** Shown while `differenceYen` is null. */
  placeholder: string;
}

export function MonthlyDifference({ month, differenceYen, placeholder }: MonthlyDifferenceProps) {
  const { t, formatDate } = useLocalization();
  const values = {
    month: formatDate(addMonths(month, -1), 'month'),
    amount: formatYen(Math.abs(differenceYen ?? 0)),
  };

  if (differenceYen === null || differenceYen === 0) {
    return (
      <Text variant="detail" color="muted">
        {differenceYen === null ? placeholder : t('common.difference.none', values)}
      </Text>
    );
  }
  const direction = differenceYen > 0 ? 'up' : 'down';
  return (
    <View accessible aria-label={t(`common.difference.${direction}`, values)} style={styles.row}>
      <Tag
        icon={`arrow-${direction}`}
        label={values.amount}
        tone={direction === 'up' ? 'danger' : 'success'}
      />
      <Text variant="detail" color="muted">
        {t('common.difference.from', values)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
