import type { AdBanner } from '../../services/AdService';
import { useServices } from '../../services/useServices';
import { selectIsPlus } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';

/** Returns null with Plus, and when the ad service has no banner. */
export function useAdBanner(): AdBanner | null {
  const { ads } = useServices();
  return useAppStore(selectIsPlus) ? null : ads.getBanner();
}
