import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        {icon && <IconBadge name={icon} tone={tone} size={64} />}
        <Text role="heading" variant="title" isCentered style={icon && styles.titleBelowIcon}>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingVertical: spacing.xl },
  texts: { alignItems: 'center', gap: spacing.sm },
  titleBelowIcon: { marginTop: spacing.sm },
});
