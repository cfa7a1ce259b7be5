import { useCallback } from 'react';

import { useLocalization } from '../../i18n/localization';
import { useOverlayActions } from './overlayStore';

/** Returns a function that shows `message` in a toast whose Undo button calls `undo`. */
export function useUndoToast(): (message: string, undo: () => void) => void {
  const { t } = useLocalization();
  const { showToast } = useOverlayActions();
  return useCallback(
    (message, undo) => {
      showToast({ message, action: { label: t('common.undo'), onPress: undo } });
    },
    [t, showToast],
  );
}
