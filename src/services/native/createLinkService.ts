import { Linking } from 'react-native';

import type { LinkService } from '../LinkService';

export function createLinkService(): LinkService {
  return {
    // `canOpenURL` is not consulted: from Android 11 it is false for undeclared schemes.
    async openUrl(url) {
      await Linking.openURL(url);
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
