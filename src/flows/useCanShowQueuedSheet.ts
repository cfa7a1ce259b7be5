import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useFlowStore } from './flowStore';

function useCurrentRouteName(): string | undefined {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (handleChange: () => void) => {
      navigation?.addListener('state', handleChange);
      return () => navigation?.removeListener('state', handleChange);
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.getCurrentRoute()?.name);
}

/** False while a sheet that opens by itself would cover a flow sheet or the edit form. */
export function useCanShowQueuedSheet(): boolean {
  const isFlowSheetOpen = useFlowStore((state) => state.sheet !== null);
  const routeName = useCurrentRouteName();
  return !isFlowSheetOpen && routeName !== 'EditSubscription';
}
