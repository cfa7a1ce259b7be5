import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useScrollContentStyle } from './contentColumn';

interface ScrollContentProps {
  /** Centres the content vertically while it is shorter than the screen. */
  isCentered?: boolean;
  children: ReactNode;
}

/** The scrolling body of a screen, with the standard gap between its children. */
export function ScrollContent({ isCentered, children }: ScrollContentProps) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
