import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';

export interface SectionHeaderProps {
  title: string;
  /** A `TextLink` at the end of the line. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, action ? styles.withAction : styles.withoutAction]}>
      <Text role="heading" variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  withoutAction: { paddingTop: spacing.sm, paddingBottom: spacing.sm + 2 },
  // The negative margins give the action's full-size target the line height of a plain header.
  withAction: { minHeight: MIN_TARGET_SIZE, marginTop: -6, marginBottom: -4 },
  title: { flexShrink: 1 },
});
