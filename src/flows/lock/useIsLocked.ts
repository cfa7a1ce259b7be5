import { useLockState } from './lockContext';

/** True while the lock screen covers the app, from the first render of a launch. */
export function useIsLocked(): boolean {
  return useLockState((state) => state.isLocked);
}
