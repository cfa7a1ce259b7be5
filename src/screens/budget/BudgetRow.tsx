import { memo } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../components/primitives/IconBadge';
import { ListRow } from '../../components/primitives/ListRow';
import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { findPlan } from '../../domain/catalog/indexCatalog';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { getMonthlyEquivalent } from '../../domain/subscriptions/totals';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { createUseStyles } from '../../theme/createUseStyles';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { useBudgetReason } from './useBudgetReason';

interface BudgetRowProps {
  subscription: Subscription;
  targetPlanId: string | null;
  isDropped: boolean;
}

export const BudgetRow = memo(function BudgetRow(props: BudgetRowProps) {
  const { subscription, targetPlanId, isDropped } = props;
  const { t } = useLocalization();
  const styles = useStyles();
  const { haptics } = useServices();
  const { setKeep } = useAppActions();
  const name = useDisplayNames().getName(subscription);
  const targetPlan = useAppStore((state) => findPlan(state.catalog, targetPlanId));
  const reason = useBudgetReason(subscription, targetPlan, isDropped);
  const currentAmount = formatYen(getMonthlyEquivalent(subscription));

  function toggleKeep() {
    if (setKeep(subscription.id, !subscription.keep)) {
      haptics.playLightImpact();
    }
  }

  return (
    <ListRow
      leading={<ServiceLogo source={subscription} size={36} />}
      title={name}
      titleVariant="rowLabel"
      subtitle={reason}
      value={
        <View style={styles.amounts}>
          {!isDropped && (
            <Text variant="rowTitle">
              {formatYen(getMonthlyEquivalent(targetPlan ?? subscription))}
            </Text>
          )}
          {(isDropped || targetPlan !== null) && (
            <Text
              aria-label={t('budget.was', { amount: currentAmount })}
              variant="detail"
              color="muted"
              style={styles.previousAmount}
            >
              {currentAmount}
            </Text>
          )}
        </View>
      }
      accessory={
        <Pressable
          role="switch"
          label={t('budget.keep', { name })}
          aria-checked={subscription.keep}
          onPress={toggleKeep}
          style={styles.pin}
        >
          <IconBadge
            name={subscription.keep ? 'pin' : 'pin-outline'}
            tone={subscription.keep ? 'primary' : 'muted'}
            size={32}
          />
        </Pressable>
      }
    />
  );
});

const useStyles = createUseStyles(({ isStacked }) => ({
  amounts: { alignItems: isStacked ? 'flex-start' : 'flex-end' },
  previousAmount: { textDecorationLine: 'line-through' },
  pin: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs,
  },
}));
