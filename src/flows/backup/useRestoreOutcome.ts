import { useEffect, useEffectEvent } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useUndoToast } from '../../components/overlays/useUndoToast';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { selectIsLockEnabled } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { type RestoreOutcome, useFlowStore, useFlowStoreApi } from '../flowStore';
import { useLockState } from '../lock/lockContext';
import { useSetLockEnabled } from '../lock/useSetLockEnabled';
import { useUndoRestore } from './useUndoRestore';

/** Reports a restore or its undo after the next render, because either can change the language. */
export function useRestoreOutcome(): void {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const { showDialog, showToast, hideToast } = useOverlayActions();
  const showUndoToast = useUndoToast();
  const undoRestore = useUndoRestore();
  const setLockEnabled = useSetLockEnabled();
  const isLockEnabled = useAppStore(selectIsLockEnabled);
  const hasPasscode = useLockState((state) => state.method !== 'none');
  const flowStore = useFlowStoreApi();
  const restoreOutcome = useFlowStore((state) => state.restoreOutcome);

  function showRestoredToast() {
    showUndoToast(t('backup.restore.restored'), undoRestore);
  }

  function offerLock() {
    // The action of an earlier toast refers to the replaced data.
    hideToast();
    showDialog({
      title: t('backup.lockOffer.title'),
      message: t('backup.lockOffer.message'),
      actions: [
        {
          label: t('backup.lockOffer.confirm'),
          onPress: () => {
            showRestoredToast();
            void setLockEnabled(true);
          },
        },
        { label: t('common.notNow'), variant: 'mutedText', onPress: showRestoredToast },
      ],
      onDismiss: showRestoredToast,
    });
  }

  const reportOutcome = useEffectEvent((outcome: RestoreOutcome) => {
    if (outcome.kind !== 'restored') {
      showToast({ message: t(`backup.undo.${outcome.kind}`) });
      return;
    }
    haptics.playLightImpact();
    if (outcome.wasLockEnabled && !isLockEnabled && hasPasscode) {
      offerLock();
    } else {
      showRestoredToast();
    }
  });

  useEffect(() => {
    if (restoreOutcome !== null) {
      flowStore.setState({ restoreOutcome: null });
      reportOutcome(restoreOutcome);
    }
  }, [flowStore, restoreOutcome]);
}
