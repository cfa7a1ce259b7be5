import { BackHandler } from 'react-native';

import type { BackButtonService } from '../BackButtonService';

export function createBackButtonService(): BackButtonService {
  return {
    onBackPress(handler) {
      const listener = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => {
        listener.remove();
      };
    },
  };
}
