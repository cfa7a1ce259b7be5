import { View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import type { TextColor } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';

interface RowAmountProps {
  /** A formatted amount. */
  text: string;
  caption?: string;
  color?: TextColor;
}

/** The `value` of a `ListRow`: an amount above a caption such as "/ month". */
export function RowAmount({ text, caption, color }: RowAmountProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="rowTitle" color={color}>
        {text}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ isStacked }) => ({
  container: isStacked
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs }
    : { alignItems: 'flex-end', gap: 2 },
}));
