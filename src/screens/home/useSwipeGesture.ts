import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../theme/tokens';

/** Smaller horizontal movements are taps, and larger vertical ones scroll the list. */
const ACTIVATION_DISTANCE = 12;

/** A release is treated as if the finger kept its velocity for this long. */
const PROJECTION_DURATION_S = 0.1;

/**
 * Slides a row left by up to `openWidth`. Gesture Handler's own Swipeable would mount four animated
 * views and two gesture detectors in every row of the list.
 */
export function useSwipeGesture(openWidth: number) {
  const offset = useSharedValue(0);
  /** True from the start of a swipe until the row is closed again. */
  const [isSwiped, setIsSwiped] = useState(false);

  const { gesture, closeRow } = useMemo(() => {
    function settleRow(isOpen: boolean) {
      'worklet';
      offset.set(
        withTiming(isOpen ? -openWidth : 0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(setIsSwiped, isOpen);
          }
        }),
      );
    }

    const pan = Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(setIsSwiped, true))
      .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -openWidth, 0)))
      .onEnd(({ velocityX }) =>
        settleRow(offset.get() + velocityX * PROJECTION_DURATION_S < -openWidth / 2),
      );
    return { gesture: pan, closeRow: () => settleRow(false) };
  }, [offset, openWidth]);

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { gesture, slideStyle, isSwiped, closeRow };
}
