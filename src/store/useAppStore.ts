import { useStore } from 'zustand';

import { createRequiredContext } from '../createRequiredContext';
import type { AppStoreState } from './appStoreState';
import type { AppActions, AppStore } from './createAppStore';

export const [AppStoreContext, useAppStoreApi] = createRequiredContext<AppStore>('AppStore');

/** `selector` must return the same reference for the same state, as those in `selectors/` do. */
export function useAppStore<Value>(selector: (state: AppStoreState) => Value): Value {
  return useStore(useAppStoreApi(), selector);
}

/** The returned object and its functions never change. */
export function useAppActions(): AppActions {
  return useAppStoreApi().actions;
}
