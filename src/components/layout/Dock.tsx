import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createUseStyles } from '../../theme/createUseStyles';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useOverlayActions } from '../overlays/overlayStore';
import { CONTENT_COLUMN } from './contentColumn';

const FADE_HEIGHT = spacing.xl;

interface DockProps {
  tabBarInset: number;
  children: ReactNode;
}

/** The area between a tab screen's content and the tab bar. */
export function Dock({ tabBarInset, children }: DockProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { setDockHeight } = useOverlayActions();
  const [height, setHeight] = useState(0);
  const gradientId = useId();

  useFocusEffect(
    useCallback(() => {
      setDockHeight(height);
      return () => {
        setDockHeight(0);
      };
    }, [height, setDockHeight]),
  );

  return (
    <View style={[styles.dock, { paddingBottom: tabBarInset }]}>
      <View style={styles.fade}>
        <Svg width="100%" height={FADE_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View
        style={styles.content}
        onLayout={(event) => {
          setHeight(event.nativeEvent.layout.height);
        }}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  dock: { backgroundColor: colors.background },
  fade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
  content: { ...CONTENT_COLUMN, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
