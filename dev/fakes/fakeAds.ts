import type { AdBanner, AdService } from '../../src/services/AdService';

export interface FakeAds extends AdService {
  setBanner: (banner: AdBanner | null) => void;
}

export function createFakeAds(): FakeAds {
  let currentBanner: AdBanner | null = { feature: 'budget' };

  return {
    getBanner: () => currentBanner,
    setBanner(banner) {
      currentBanner = banner;
    },
  };
}
