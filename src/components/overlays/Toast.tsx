import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../../theme/createUseStyles';
import { ANIMATION_DURATION_MS, radius, spacing } from '../../theme/tokens';
import { getTabBarInset } from '../layout/tabBarLayout';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { useIsContentHidden } from './contentVisibility';
import { useOverlayActions, useOverlayState } from './overlayStore';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
const ENTERING = FadeInDown.duration(ANIMATION_DURATION_MS);

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlayState((state) => state.toast);
  const dockHeight = useOverlayState((state) => state.dockHeight);
  const isSheetOpen = useOverlayState((state) => state.openSheetCount > 0);
  const { hideToast } = useOverlayActions();
  const isHidden = useIsContentHidden();

  // Behind the lock screen, the announcement and the timeout wait for the unlock.
  useEffect(() => {
    if (!toast || isHidden) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [toast, isHidden, hideToast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  // At the bottom, a toast would cover an open sheet's buttons.
  const position = isSheetOpen
    ? { top: insets.top + spacing.sm }
    : { bottom: getTabBarInset(insets.bottom) + dockHeight + spacing.md };

  return (
    <View style={[styles.container, position]}>
      <Animated.View entering={ENTERING} role="status" style={styles.toast}>
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="text"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, contentWidth, isStacked }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: contentWidth,
    flexDirection: isStacked ? 'column' : 'row',
    alignItems: isStacked ? 'flex-start' : 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.selectedCard,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: {
    flex: isStacked ? undefined : 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
}));
