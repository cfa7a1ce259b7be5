import { type ReactNode, useCallback, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { createRequiredContext } from '../../createRequiredContext';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useScrollContentStyle } from '../layout/contentColumn';

const SCROLL_EVENT_INTERVAL_MS = 32;

const [FocusedFieldContext, useFocusedFieldSetter] =
  createRequiredContext<(field: View | null) => void>('FocusedField');

/** Returns a ref for a field's container and the props that keep it visible while it has focus. */
export function useRevealOnFocus() {
  const containerRef = useRef<View>(null);
  const setFocusedField = useFocusedFieldSetter();
  return {
    containerRef,
    focusProps: {
      onFocus: () => setFocusedField(containerRef.current),
      onBlur: () => setFocusedField(null),
    },
  };
}

/** Scrolls the focused field and its error into view when the keyboard or the content changes. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const contentStyle = useScrollContentStyle();
  const { isReduceMotionEnabled } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (contentRef.current === null) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const bottomAlignedOffset = top + height + spacing.lg - viewport.height;
      const offset = Math.min(top, Math.max(viewport.offset, bottomAlignedOffset));
      scrollViewRef.current?.scrollTo({ y: offset, animated: !isReduceMotionEnabled });
    });
  }, [isReduceMotionEnabled]);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={[contentStyle, styles.content]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
