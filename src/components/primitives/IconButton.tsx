import { createUseStyles } from '../../theme/createUseStyles';
import { MIN_TARGET_SIZE, radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `plain` has no circle, for use inside a card or a field. */
  variant?: 'circle' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'circle',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const isCircle = variant === 'circle';
  return (
    <Pressable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isCircle && styles.circle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={isCircle ? 22 : 20} color={isCircle ? 'text' : 'muted'} />
    </Pressable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.4 },
}));
