import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  return (
    <ScreenFrame>
      <HeaderBar title={title} actions={actions} />
      <BottomInsetContext value={dock ? 0 : tabBarInset}>{children}</BottomInsetContext>
      {dock && <Dock tabBarInset={tabBarInset}>{dock}</Dock>}
    </ScreenFrame>
  );
}
