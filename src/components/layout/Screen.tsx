import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../../theme/createUseStyles';
import { spacing } from '../../theme/tokens';
import { BottomInsetContext, CONTENT_COLUMN } from './contentColumn';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

/** A screen without the tab bar. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      {header}
      <BottomInsetContext value={footer ? 0 : insets.bottom}>{children}</BottomInsetContext>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </ScreenFrame>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  footerContent: { ...CONTENT_COLUMN, gap: spacing.sm },
}));
