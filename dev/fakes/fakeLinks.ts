import type { LinkService } from '../../src/services/LinkService';
import type { FakeAppState } from './fakeAppState';
import type { FakeDevice } from './fakeDevice';

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends LinkService {
  setFailing: (isFailing: boolean) => void;
  /** Includes `SYSTEM_SETTINGS_URL` for each call of `openSystemSettings`. */
  getOpenedUrls: () => string[];
}

/** Opening a link sends the app to the background, where it stays until it is activated. */
export function createFakeLinks(
  device: FakeDevice,
  appState: FakeAppState,
  onOpenUrl?: (url: string) => void,
): FakeLinks {
  const openedUrls: string[] = [];

  function openUrl(url: string): Promise<void> {
    if (device.getState().isLinkFailing) {
      return Promise.reject(new Error(`No app can open ${url}`));
    }
    openedUrls.push(url);
    appState.setState('background');
    onOpenUrl?.(url);
    return Promise.resolve();
  }

  return {
    openUrl,
    openSystemSettings: () => openUrl(SYSTEM_SETTINGS_URL),
    setFailing: (isLinkFailing) => device.setState({ isLinkFailing }),
    getOpenedUrls: () => [...openedUrls],
  };
}
