import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../../theme/createUseStyles';
import { ANIMATION_DURATION_MS, radius, spacing } from '../../theme/tokens';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { type DialogOptions, useOverlayActions } from './overlayStore';
import { useBackPress } from './useBackPress';

const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);

export function Dialog({ dialog }: { dialog: DialogOptions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeDialog } = useOverlayActions();

  function dismissDialog() {
    closeDialog(dialog);
    dialog.onDismiss?.();
  }

  useBackPress(dismissDialog);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Animated.View
      entering={ENTERING}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismissDialog}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="alertdialog"
        aria-label={dialog.title}
        onAccessibilityEscape={dismissDialog}
        style={styles.card}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {dialog.title}
          </Text>
          {dialog.message !== undefined && <Text color="secondary">{dialog.message}</Text>}
          {dialog.content}
          <View style={styles.actions}>
            {dialog.actions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                variant={action.variant}
                onPress={() => {
                  closeDialog(dialog);
                  action.onPress?.();
                }}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '92%',
    borderRadius: radius.card + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 12px 32px ${colors.shadow}`,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
