import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { useAmountStyle } from '../../components/primitives/useAmountStyle';
import { type MonthCharges, sumCharges } from '../../domain/calendar/monthCharges';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

function Subtotal({ label, amountYen }: { label: string; amountYen: number }) {
  const amountText = formatYen(amountYen);
  return (
    <View accessible aria-label={`${label}, ${amountText}`} style={styles.subtotal}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{amountText}</Text>
    </View>
  );
}

interface PaymentSummaryProps {
  charges: MonthCharges;
  isCurrentMonth: boolean;
}

export function PaymentSummary({ charges, isCurrentMonth }: PaymentSummaryProps) {
  const { t } = useLocalization();
  const { typography } = useTheme();
  const { pastCharges, upcomingCharges } = charges;
  const label = t(isCurrentMonth ? 'calendar.stillToPay' : 'calendar.toPay');
  const amountText = formatYen(sumCharges(upcomingCharges));
  const fontSize = Math.min(typography.screenTitle.fontSize, useAmountStyle(amountText).fontSize);

  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${label}, ${amountText}`} style={styles.amount}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text variant="screenTitle" style={{ fontSize }}>
          {amountText}
        </Text>
      </View>
      {isCurrentMonth ? (
        <View style={styles.subtotals}>
          <Subtotal label={t('calendar.chargedSoFar')} amountYen={sumCharges(pastCharges)} />
          <Subtotal
            label={t('calendar.monthTotal')}
            amountYen={sumCharges([...pastCharges, ...upcomingCharges])}
          />
        </View>
      ) : (
        <Text variant="detail" color="muted">
          {t('calendar.chargeCount', { count: upcomingCharges.length })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  amount: { flexGrow: 100, maxWidth: '100%' },
  subtotals: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  subtotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
