import { useEffect } from 'react';

import { useServices } from '../services/useServices';
import { useAppActions } from '../store/useAppStore';

/** Keeps the validation of all stored data out of the first frames. */
const LAUNCH_DELAY_MS = 500;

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
    const timer = setTimeout(syncCopies, LAUNCH_DELAY_MS);
    const unsubscribe = appState.onChange((state) => {
      if (state === 'background') {
        syncCopies();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, saveLastGoodCopy, removeExpiredUndoCopy]);
}
