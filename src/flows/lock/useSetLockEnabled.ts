import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';
import { useLockController } from './lockContext';

/**
 * Returns a function that authenticates the user and then saves `lockEnabled`. It resolves false
 * if the setting is unchanged, and reports a failed authentication in a toast.
 */
export function useSetLockEnabled(): (lockEnabled: boolean) => Promise<boolean> {
  const { t } = useLocalization();
  const { showToast } = useOverlayActions();
  const { updateSettings } = useAppActions();
  const { store, authenticateUser } = useLockController();

  return async function setLockEnabled(lockEnabled) {
    const result = await authenticateUser(
      t(lockEnabled ? 'lock.enablePrompt' : 'lock.disablePrompt'),
    );
    if (result === 'failed') {
      const hasPasscode = store.getState().method !== 'none';
      showToast({ message: t(hasPasscode ? 'lock.changeFailed' : 'lock.passcodeRequired') });
    }
    return result === 'authenticated' && updateSettings({ lockEnabled });
  };
}
