import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId, useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../../theme/createUseStyles';
import { GUTTER, MAX_CONTENT_WIDTH, radius, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { useIsContentHidden } from './contentVisibility';
import { useOverlayActions } from './overlayStore';
import { useBackPress } from './useBackPress';
import { useIsTouchBlocked } from './useIsTouchBlocked';

const ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXITING = FadeOut.duration(120);

interface SheetProps {
  /** A logo or an icon badge above the title. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Called on a swipe down, a backdrop press or Android Back. It must unmount the sheet. */
  onClose: () => void;
  /** Identifies the content. A new step starts at its top and ignores a double tap's second tap. */
  stepKey?: string;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal, so they see
 * the app's root contexts and not those of the screen.
 */
export function Sheet({ illustration, title, message, onClose, stepKey, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { registerSheet } = useOverlayActions();
  const isContentHidden = useIsContentHidden();
  const isTouchBlocked = useIsTouchBlocked(stepKey);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  // The portal host sets no keys, so a sheet that replaces a closed one would inherit its position.
  const instanceKey = useId();

  useBackPress(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepKey]);
  // The focus stays on a button when a step replaces the content, so the new title is announced.
  useEffect(() => {
    if (!isContentHidden) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title, isContentHidden]);

  return (
    <Portal>
      <Animated.View key={instanceKey} exiting={EXITING} style={StyleSheet.absoluteFill}>
        <BottomSheet
          // As one accessible element, the sheet would hide its controls from VoiceOver.
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + spacing.sm}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetScrollView ref={scrollViewRef}>
            <View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
                isTouchBlocked && styles.blocked,
              ]}
            >
              <View style={styles.header}>
                {illustration}
                <Text role="heading" variant="title" isCentered style={styles.text}>
                  {title}
                </Text>
                {message !== undefined && (
                  <Text color="muted" isCentered style={styles.text}>
                    {message}
                  </Text>
                )}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {/* Covers the backdrop, where a second tap would close the sheet. */}
        {isTouchBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, windowWidth }) => ({
  sheet: { marginHorizontal: Math.max(0, (windowWidth - MAX_CONTENT_WIDTH) / 2) },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.track },
  content: { gap: spacing.md - 2, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  blocked: { pointerEvents: 'none' },
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  text: { alignSelf: 'stretch' },
}));
