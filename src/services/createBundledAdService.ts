import type { AdService, PlusFeature } from './AdService';
import type { ClockService } from './ClockService';

const MS_PER_DAY = 86_400_000;

const ADVERTISED_FEATURES: PlusFeature[] = [
  'budget',
  'priceAlerts',
  'cancelReminder',
  'appearance',
  'noAds',
];

/** Serves the app's own banners for Plus features, one per local calendar day. */
export function createBundledAdService(clock: ClockService): AdService {
  return {
    getBanner() {
      const now = clock.getNow();
      const dayIndex = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / MS_PER_DAY;
      const feature = ADVERTISED_FEATURES[dayIndex % ADVERTISED_FEATURES.length];
      return feature ? { feature } : null;
    },
  };
}
