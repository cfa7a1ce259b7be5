import { useEffect } from 'react';

import { useServices } from '../services/useServices';
import { useAppActions } from '../store/useAppStore';
import { runAfterFrame } from './runAfterFrame';

/** Updates the stored copies after launch and in the background, and deletes old exports. */
export function useStorageSync(): void {
  const { appState, files } = useServices();
  const { saveLastGoodCopy, removeExpiredUndoCopy } = useAppActions();

  useEffect(() => {
    // A failure is retried at the next launch.
    files.deleteTemporaryFiles().catch(() => undefined);
  }, [files]);

  useEffect(() => {
    function syncCopies() {
      saveLastGoodCopy();
      removeExpiredUndoCopy();
    }
    const cancelLaunchSync = runAfterFrame(syncCopies);
    const unsubscribe = appState.onChange((state) => {
      if (state === 'background') {
        syncCopies();
      }
    });
    return () => {
      cancelLaunchSync();
      unsubscribe();
    };
  }, [appState, saveLastGoodCopy, removeExpiredUndoCopy]);
}
