import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label needs its context. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** `muted` for an action that repeats on every row. */
  color?: 'primary' | 'muted';
}

/** A small text action that aligns with the text around it and keeps a full-size target. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
}: TextLinkProps) {
  return (
    <Pressable label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Text variant="detailStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={18} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
