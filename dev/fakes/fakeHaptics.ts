import type { HapticsService } from '../../src/services/HapticsService';

export interface FakeHaptics extends HapticsService {
  getImpactCount: () => number;
}

export function createFakeHaptics(): FakeHaptics {
  let impactCount = 0;

  return {
    playLightImpact() {
      impactCount += 1;
    },
    getImpactCount: () => impactCount,
  };
}
