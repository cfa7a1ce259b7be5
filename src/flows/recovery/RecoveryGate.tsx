import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useLocalization } from '../../i18n/localization';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { RecoveryScreen } from './RecoveryScreen';
import { useWriteFailureAlert } from './useWriteFailureAlert';

/** Reports storage failures, and replaces `children` while the stored data is unreadable. */
export function RecoveryGate({ children }: { children: ReactNode }) {
  const { t } = useLocalization();
  const { showDialog } = useOverlayActions();
  const { acceptRecoveredData } = useAppActions();
  const storageStatus = useAppStore((state) => state.storageStatus);
  useWriteFailureAlert();

  const showRecoveredDialog = useEffectEvent(() => {
    showDialog({
      title: t('recovery.recoveredTitle'),
      message: t('recovery.recoveredMessage'),
      actions: [{ label: t('common.ok'), onPress: acceptRecoveredData }],
      onDismiss: acceptRecoveredData,
    });
  });

  useEffect(() => {
    if (storageStatus === 'recovered') {
      showRecoveredDialog();
    }
  }, [storageStatus]);

  return storageStatus === 'unreadable' ? <RecoveryScreen /> : children;
}
