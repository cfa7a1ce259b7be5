import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface NoticeCardProps {
  leading: ReactNode;
  title: string;
  message: string;
  onPress: () => void;
  /** One short word for what a press does. */
  actionLabel?: string;
  /** Adds a close button. */
  onDismiss?: () => void;
  isUrgent?: boolean;
}

/** A pressable card that asks for the user's attention. */
export function NoticeCard(props: NoticeCardProps) {
  const { leading, title, message, onPress, actionLabel, onDismiss, isUrgent } = props;
  const { t } = useLocalization();
  return (
    <Card variant={isUrgent ? 'warning' : 'plain'} isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <ListRow
          leading={leading}
          title={title}
          titleVariant="rowLabel"
          subtitle={message}
          onPress={onPress}
          value={
            actionLabel !== undefined && (
              <Text variant="bodyStrong" color="primary">
                {actionLabel}
              </Text>
            )
          }
        />
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            variant="plain"
            label={`${t('common.dismiss')}, ${title}`}
            onPress={onDismiss}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  dismissButton: { marginLeft: -spacing.lg, marginRight: spacing.xs },
});
