import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { BottomFade } from './BottomFade';
import { BottomInsetContext } from './contentColumn';
import { Dock } from './Dock';
import { HeaderBar } from './HeaderBar';
import { ScreenFrame } from './ScreenFrame';
import { getTabBarInset } from './tabBarLayout';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Pinned above the tab bar. The content ends above it, so it covers nothing. */
  dock?: ReactNode;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

/** A screen behind the floating tab bar. */
export function TabScreen({ title, actions, dock, children }: TabScreenProps) {
  const tabBarInset = getTabBarInset(useSafeAreaInsets().bottom);
  const bottomInset = dock ? 0 : tabBarInset;
  return (
    <ScreenFrame>
      <HeaderBar title={title} actions={actions} />
      <View style={styles.content}>
        <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
        <BottomFade height={bottomInset + spacing.xl} />
      </View>
      {dock && <Dock tabBarInset={tabBarInset}>{dock}</Dock>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
