import type { AccentColor } from '../../src/domain/settings/settingsSchema';
import type { AppIconService } from '../../src/services/AppIconService';
import type { FakeDevice } from './fakeDevice';

export interface FakeAppIcon extends AppIconService {
  getIconName: () => AccentColor;
  setFailing: (isFailing: boolean) => void;
}

export function createFakeAppIcon(device: FakeDevice): FakeAppIcon {
  return {
    mayCloseAppOnChange: false,
    setIcon(iconName) {
      const state = device.getState();
      if (state.isIconChangeFailing && iconName !== state.iconName) {
        return Promise.reject(new Error(`The system refused the icon ${iconName}`));
      }
      device.setState({ iconName });
      return Promise.resolve();
    },
    getIconName: () => device.getState().iconName,
    setFailing: (isIconChangeFailing) => device.setState({ isIconChangeFailing }),
  };
}
