import { createContext, useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';

/** The column between the gutters, centred on a wide window. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const satisfies ViewStyle;

/** The height of whatever floats over the bottom of the screen's scrolling content. */
export const BottomInsetContext = createContext(0);

/** The `contentContainerStyle` of a screen's list. Call it below `Screen` or `TabScreen`. */
export function useScrollContentStyle(): ViewStyle {
  const bottomInset = useContext(BottomInsetContext);
  return useMemo(
    () => ({ ...CONTENT_COLUMN, paddingTop: spacing.xs, paddingBottom: bottomInset + spacing.xxl }),
    [bottomInset],
  );
}
