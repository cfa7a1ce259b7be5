import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { spacing } from '../../theme/tokens';
import { useOverlayActions } from '../overlays/overlayStore';
import { CONTENT_COLUMN } from './contentColumn';

interface DockProps {
  tabBarInset: number;
  children: ReactNode;
}

/** The area between a tab screen's content and the tab bar. */
export function Dock({ tabBarInset, children }: DockProps) {
  const styles = useStyles();
  const { setDockHeight } = useOverlayActions();
  const [height, setHeight] = useState(0);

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
  content: { ...CONTENT_COLUMN, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
