import type { PrivacyOverlayService } from '../PrivacyOverlayService';
import NativePrivacyOverlay from './specs/NativePrivacyOverlay';

export function createPrivacyOverlayService(): PrivacyOverlayService {
  return {
    setEnabled: (isEnabled) => {
      NativePrivacyOverlay.setEnabled(isEnabled);
    },
  };
}
