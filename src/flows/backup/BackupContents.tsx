import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import type { Backup } from '../../domain/backup/backupFile';
import { getSubscriptionState } from '../../domain/subscriptions/resolveSubscription';
import { calculateMonthlyTotal } from '../../domain/subscriptions/totals';
import { formatInteger, formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

const MAX_LOGO_COUNT = 6;

export function BackupContents({ backup }: { backup: Backup }) {
  const { t } = useLocalization();
  const today = useAppStore(selectToday);
  const { subscriptions, reviewEvents, monthlySnapshots } = backup;
  const cancelledCount = subscriptions.filter(
    (record) => getSubscriptionState(record, today) === 'cancelled',
  ).length;
  const rows = [
    {
      title: t('backup.contents.subscriptions'),
      subtitle:
        cancelledCount > 0
          ? t('backup.contents.cancelled', { cancelledCount: formatInteger(cancelledCount) })
          : undefined,
      value: formatInteger(subscriptions.length),
    },
    {
      title: t('backup.contents.monthlyTotal'),
      value: formatYen(calculateMonthlyTotal(subscriptions, today)),
    },
    { title: t('backup.contents.reviews'), value: formatInteger(reviewEvents.length) },
    { title: t('backup.contents.months'), value: formatInteger(monthlySnapshots.length) },
  ];

  return (
    <>
      {subscriptions.length > 0 && (
        <View aria-hidden style={styles.logos}>
          {subscriptions.slice(0, MAX_LOGO_COUNT).map((record) => (
            <ServiceLogo key={record.id} source={record} size={36} />
          ))}
        </View>
      )}
      <ListGroup>
        {rows.map(({ title, subtitle, value }) => (
          <ListRow
            key={title}
            title={title}
            titleVariant="rowLabel"
            subtitle={subtitle}
            value={<Text variant="rowTitle">{value}</Text>}
            accessibilityLabel={[title, value, subtitle].filter(Boolean).join(', ')}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  logos: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
