import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import type { TextColor } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'onFill',
  text: 'primary',
  mutedText: 'muted',
  dangerText: 'danger',
} satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled, isBusy, style } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const hasContainer = variant === 'primary' || variant === 'secondary' || variant === 'danger';

  return (
    <Pressable
      label={label}
      onPress={onPress}
      disabled={Boolean(isDisabled) || Boolean(isBusy)}
      aria-busy={isBusy}
      style={[
        styles.button,
        hasContainer && [styles.container, styles[variant]],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <Text
        variant={hasContainer ? 'rowTitle' : 'bodyStrong'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  container: { minHeight: 52, borderRadius: radius.button },
  primary: { backgroundColor: colors.primaryFill, boxShadow: `0 4px 12px ${colors.primaryGlow}` },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerFill },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
