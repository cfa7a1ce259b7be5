import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../HapticsService';

export function createHapticsService(): HapticsService {
  return {
    playLightImpact() {
      trigger('impactLight');
    },
  };
}
