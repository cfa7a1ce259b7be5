import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/useServices';

/** Runs `handler` at launch and each time that the app becomes active. */
export function useForegroundEffect(handler: () => void): void {
  const { appState } = useServices();
  const handleForeground = useEffectEvent(handler);

  useEffect(() => {
    handleForeground();
    return appState.onChange((state) => {
      if (state === 'active') {
        handleForeground();
      }
    });
  }, [appState]);
}
