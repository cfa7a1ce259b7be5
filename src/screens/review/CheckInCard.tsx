import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { NoticeCard } from '../../components/primitives/NoticeCard';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useFlowStore } from '../../flows/flowStore';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';

const MAX_LOGO_COUNT = 4;

interface CheckInCardProps {
  /** The subscriptions to ask about, in order. */
  subscriptions: Subscription[];
  /** True when suggestions follow, so that the card is not the screen's main action. */
  isCompact: boolean;
}

export const CheckInCard = memo(function CheckInCard({
  subscriptions,
  isCompact,
}: CheckInCardProps) {
  const { t } = useLocalization();
  const openSheet = useFlowStore((state) => state.openSheet);
  const title = t('review.checkIn.title', { count: subscriptions.length });
  const message = t('review.checkIn.message');

  function startCheckIn() {
    openSheet({ kind: 'usage', subscriptionIds: subscriptions.map(({ id }) => id) });
  }

  if (isCompact) {
    return (
      <NoticeCard
        leading={<IconBadge name="gesture-tap" />}
        title={title}
        message={message}
        actionLabel={t('review.checkIn.start')}
        onPress={startCheckIn}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.logos}>
        {subscriptions.slice(0, MAX_LOGO_COUNT).map((subscription) => (
          <ServiceLogo key={subscription.id} source={subscription} />
        ))}
      </View>
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {message}
      </Text>
      <Button label={t('review.checkIn.startFirst')} onPress={startCheckIn} style={styles.button} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl },
  logos: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  button: { marginTop: spacing.sm },
});
