import type { PrivacyOverlayService } from '../../src/services/PrivacyOverlayService';
import type { FakeDevice } from './fakeDevice';

export interface FakePrivacyOverlay extends PrivacyOverlayService {
  isEnabled: () => boolean;
}

export function createFakePrivacyOverlay(device: FakeDevice): FakePrivacyOverlay {
  return {
    setEnabled: (isPrivacyOverlayEnabled) => device.setState({ isPrivacyOverlayEnabled }),
    isEnabled: () => device.getState().isPrivacyOverlayEnabled,
  };
}
