import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/primitives/ProgressBar';
import { Text } from '../../components/primitives/Text';
import { getBillingPeriod } from '../../domain/subscriptions/billingPeriod';
import { isInTrialPeriod } from '../../domain/subscriptions/resolveSubscription';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

export function PeriodProgress({ subscription }: { subscription: Subscription }) {
  const { t, formatNearDate } = useLocalization();
  const today = useAppStore(selectToday);
  const { state, cancelDate, nextChargeDate, priceYen } = subscription;

  if (state === 'cancelled' && cancelDate !== null) {
    return (
      <Text variant="detail" color="muted">
        {t('detail.cancelledOn', { date: formatNearDate(cancelDate, today) })}
      </Text>
    );
  }
  const { startDate, endDate, elapsedFraction } = getBillingPeriod(subscription, today);
  const chargeLabel = isInTrialPeriod(subscription, today)
    ? t('detail.firstCharge')
    : t('detail.nextCharge');

  return (
    <>
      <ProgressBar fraction={elapsedFraction} />
      <View style={styles.dates}>
        <Text aria-hidden variant="detail" color="muted">
          {formatNearDate(startDate, today)}
        </Text>
        <Text variant="detail" color="muted">
          {state === 'cancelling' ? t('detail.endsOn') : chargeLabel}{' '}
          <Text variant="detailStrong">{formatNearDate(endDate, today)}</Text>
        </Text>
      </View>
      {state === 'cancelling' && nextChargeDate !== null && (
        <Text variant="detailStrong" color="warning">
          {t('detail.chargeBeforeEnd', {
            price: formatYen(priceYen),
            date: formatNearDate(nextChargeDate, today),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
