import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { CONTENT_COLUMN } from './contentColumn';

interface HeaderBarProps {
  leading?: ReactNode;
  title?: string;
  titleVariant?: 'screenTitle' | 'title';
  actions?: ReactNode;
}

export function HeaderBar({
  leading,
  title,
  titleVariant = 'screenTitle',
  actions,
}: HeaderBarProps) {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant={titleVariant}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
