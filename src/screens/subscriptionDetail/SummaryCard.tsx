import { View } from 'react-native';

import { Amount } from '../../components/primitives/Amount';
import { Card } from '../../components/primitives/Card';
import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import type {
  Subscription,
  SubscriptionState,
} from '../../domain/subscriptions/subscriptionSchema';
import { getMonthlyEquivalent, getYearlyCost } from '../../domain/subscriptions/totals';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { PeriodProgress } from './PeriodProgress';

const STATE_TONES: Record<SubscriptionState, Tone> = {
  trial: 'warning',
  active: 'success',
  cancelling: 'danger',
  cancelled: 'muted',
};

export function SummaryCard({ subscription }: { subscription: Subscription }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const { getName, getPlanName } = useDisplayNames();
  const { state, cycle, route, billingProvider, category, priceYen } = subscription;

  const planName = getPlanName(subscription) ?? t(`common.category.${category}`);
  const routeName =
    billingProvider === null
      ? t(`common.route.${route}`)
      : t(`common.billingProvider.${billingProvider}`);
  const otherCyclePrice =
    cycle === 'month'
      ? t('detail.yearlyCost', { price: formatYen(getYearlyCost(subscription)) })
      : t('detail.monthlyEquivalent', { price: formatYen(getMonthlyEquivalent(subscription)) });

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.identity}>
        <ServiceLogo source={subscription} size={56} />
        <View style={styles.details}>
          <View style={styles.names}>
            <Text role="heading" variant="title">
              {getName(subscription)}
            </Text>
            <Text variant="detail" color="muted">
              {`${planName} · ${routeName}`}
            </Text>
          </View>
          <Tag label={t(`common.state.${state}`)} tone={STATE_TONES[state]} />
        </View>
      </View>
      <View style={styles.price}>
        <Amount label={t(`common.cycle.${cycle}`)} amountYen={priceYen} variant="smallAmount" />
        <Text variant="detail" color="muted">
          {`${t(`common.perCycle.${cycle}`)} · ${otherCyclePrice}`}
        </Text>
      </View>
      <PeriodProgress subscription={subscription} />
    </Card>
  );
}

const useStyles = createUseStyles(({ isStacked }) => ({
  card: { gap: spacing.sm },
  identity: isStacked
    ? { alignItems: 'flex-start', gap: spacing.sm }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The tag wraps below a name that needs the whole width.
  details: {
    ...(isStacked ? { alignSelf: 'stretch' } : { flex: 1 }),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  names: { maxWidth: '100%' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
