import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/useServices';
import { useIsContentHidden } from './contentVisibility';

/**
 * Consumes Android Back while the component is mounted and not hidden by the lock screen. The
 * last one mounted has priority.
 */
export function useBackPress(handler: () => void): void {
  const { backButton } = useServices();
  const isHidden = useIsContentHidden();
  const handleBackPress = useEffectEvent(() => {
    if (isHidden) {
      return false;
    }
    handler();
    return true;
  });

  useEffect(() => backButton.onBackPress(() => handleBackPress()), [backButton]);
}
