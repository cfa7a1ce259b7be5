import { useOverlayActions } from '../components/overlays/overlayStore';
import { useLocalization } from '../i18n/localization';
import { useServices } from '../services/useServices';

/** Returns a function that opens `url`. On failure it shows a toast and resolves to false. */
export function useOpenLink(): (url: string) => Promise<boolean> {
  const { links } = useServices();
  const { t } = useLocalization();
  const { showToast } = useOverlayActions();
  return async (url) => {
    try {
      await links.openUrl(url);
      return true;
    } catch {
      showToast({ message: t('cancellation.linkFailed') });
      return false;
    }
  };
}
