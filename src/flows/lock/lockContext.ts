import { useStore } from 'zustand';

import { createRequiredContext } from '../../createRequiredContext';
import type { LockController, LockStoreState } from './createLockController';

export const [LockContext, useLockController] = createRequiredContext<LockController>('Lock');

export function useLockState<Selection>(selector: (state: LockStoreState) => Selection): Selection {
  return useStore(useLockController().store, selector);
}
