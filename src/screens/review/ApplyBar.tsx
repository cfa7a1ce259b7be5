import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import type { Projection } from '../../domain/suggestions/reviewChanges';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

interface ApplyBarProps {
  changeCount: number;
  projection: Projection;
  onApply: () => void;
}

/** Repeats the projected total, whose card scrolls away in a long list. */
export function ApplyBar({ changeCount, projection, onApply }: ApplyBarProps) {
  const { t } = useLocalization();
  const { isStacked } = useTheme();
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.totals}>
        <Text variant="detailStrong" color="secondary">
          {t('review.dockTotal', { amount: formatYen(projection.monthlyTotalYen) })}
        </Text>
        {!isStacked && (
          <Text variant="detailStrong" color="success">
            {t('review.monthlySaving', { amount: formatYen(projection.savingYenMonthly) })}
          </Text>
        )}
      </View>
      <Button label={t('review.apply', { count: changeCount })} onPress={onApply} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingTop: spacing.xs },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
