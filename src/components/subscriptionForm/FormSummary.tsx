import { StyleSheet, View } from 'react-native';

import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { useFormEnvironment } from './formEnvironment';
import { useFormPreview } from './useFormPreview';

function SummaryItem({ label, value }: { label: string; value: string }) {
  return (
    <Text variant="detail" color="muted" style={styles.item}>
      {label} <Text variant="detailStrong">{value}</Text>
    </Text>
  );
}

/** The next charge and the monthly total that saving would give. */
export function FormSummary() {
  const { t, formatNearDate } = useLocalization();
  const { today } = useFormEnvironment();
  const { nextChargeDate, isTrial, totalYen } = useFormPreview();
  return (
    <View style={styles.summary}>
      {nextChargeDate !== null && (
        <SummaryItem
          label={t(isTrial ? 'subscriptionForm.firstCharge' : 'subscriptionForm.nextCharge')}
          value={
            nextChargeDate === today ? t('common.today') : formatNearDate(nextChargeDate, today)
          }
        />
      )}
      {totalYen !== null && (
        <SummaryItem
          label={t(isTrial ? 'subscriptionForm.totalAfterTrial' : 'subscriptionForm.newTotal')}
          value={formatYen(totalYen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  item: { flexShrink: 1 },
});
