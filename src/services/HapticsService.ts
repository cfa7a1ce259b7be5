export interface HapticsService {
  playLightImpact: () => void;
}
