import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../../theme/createUseStyles';
import { radius } from '../../theme/tokens';

/** The background, top safe area and keyboard avoidance that every screen shares. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {/* Android is edge-to-edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  content: { flex: 1 },
  circle: { position: 'absolute', borderRadius: radius.pill },
  topCircle: { top: -130, right: -70, width: 260, height: 260, backgroundColor: colors.topCircle },
  bottomCircle: {
    bottom: 110,
    left: -120,
    width: 220,
    height: 220,
    backgroundColor: colors.bottomCircle,
  },
}));
