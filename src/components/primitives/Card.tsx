import { View, type ViewProps } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { radius, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** `hero` is a screen's main card, with the accent border and the clipped circle. */
  variant?: 'plain' | 'hero' | 'selected' | 'warning';
  /** False when the children, such as list rows, bring their own padding. */
  isPadded?: boolean;
}

export function Card({ variant = 'plain', isPadded = true, style, children, ...props }: CardProps) {
  const styles = useStyles();
  const padding = variant === 'hero' ? styles.heroPadding : styles.padding;
  return (
    <View {...props} style={[styles.card, styles[variant], isPadded && padding, style]}>
      {variant === 'hero' && <View style={styles.circle} />}
      {children}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  hero: { backgroundColor: colors.card, borderColor: colors.primaryBorder },
  selected: { backgroundColor: colors.selectedCard, borderColor: colors.primary },
  warning: { backgroundColor: colors.warningSoft, borderColor: colors.warningBorder },
  padding: { padding: spacing.lg },
  heroPadding: { padding: spacing.xl },
  circle: {
    position: 'absolute',
    top: -44,
    right: -28,
    width: 130,
    height: 130,
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
}));
