import { View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { spacing } from '../../theme/tokens';

export function Divider({ isInset }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createUseStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
