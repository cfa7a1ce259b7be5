import { useEffect, useEffectEvent, useRef } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';

/**
 * Reports the first failed write of each day in a dialog and later ones in a toast, so that a
 * sync which keeps failing does not block the app.
 */
export function useWriteFailureAlert(): void {
  const { t } = useLocalization();
  const { showDialog, showToast } = useOverlayActions();
  const { dismissWriteFailure } = useAppActions();
  const hasWriteFailed = useAppStore((state) => state.hasWriteFailed);
  const today = useAppStore(selectToday);
  const lastDialogDateRef = useRef<IsoDate>(null);

  const reportFailure = useEffectEvent(() => {
    if (lastDialogDateRef.current === today) {
      showToast({ message: t('recovery.writeFailedAgain') });
      dismissWriteFailure();
      return;
    }
    lastDialogDateRef.current = today;
    showDialog({
      title: t('recovery.writeFailedTitle'),
      message: t('recovery.writeFailedMessage'),
      actions: [{ label: t('common.ok'), onPress: dismissWriteFailure }],
      onDismiss: dismissWriteFailure,
    });
  });

  useEffect(() => {
    if (hasWriteFailed) {
      reportFailure();
    }
  }, [hasWriteFailed]);
}
