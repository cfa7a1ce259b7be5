import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/useServices';

/** While `isEnabled`, runs `handler` at once and each time that the app becomes active. */
export function useForegroundEffect(handler: () => void, isEnabled = true): void {
  const { appState } = useServices();
  const handleForeground = useEffectEvent(handler);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    handleForeground();
    return appState.onChange((state) => {
      if (state === 'active') {
        handleForeground();
      }
    });
  }, [appState, isEnabled]);
}
