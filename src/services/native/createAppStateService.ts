import { type AppStateStatus, AppState as NativeAppState } from 'react-native';

import type { AppState, AppStateService } from '../AppStateService';

/** iOS reports `unknown` during launch, before the app becomes active. */
function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppStateService(): AppStateService {
  return {
    getState: () => toAppState(NativeAppState.currentState),

    onChange(handler) {
      const listener = NativeAppState.addEventListener('change', (status) => {
        handler(toAppState(status));
      });
      return () => {
        listener.remove();
      };
    },
  };
}
