import { spacing } from '../../theme/tokens';

export const TAB_BAR_HEIGHT = 68;

/** The distance from the bottom of the window to the floating tab bar. */
export function getTabBarOffset(safeAreaBottom: number): number {
  return Math.max(safeAreaBottom, spacing.md);
}

/** The distance from the bottom of the window to the top of the floating tab bar. */
export function getTabBarInset(safeAreaBottom: number): number {
  return getTabBarOffset(safeAreaBottom) + TAB_BAR_HEIGHT;
}
