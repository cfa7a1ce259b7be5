import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/useServices';

/** Consumes Android Back while the component is mounted. The last one mounted has priority. */
export function useBackPress(handler: () => void): void {
  const { backButton } = useServices();
  const handleBackPress = useEffectEvent(handler);

  useEffect(
    () =>
      backButton.onBackPress(() => {
        handleBackPress();
        return true;
      }),
    [backButton],
  );
}
