import type { ColorScheme } from '../../src/domain/settings/settingsSchema';
import type { AppearanceService } from '../../src/services/AppearanceService';
import { type DeviceState, type FakeDevice, subscribeToValue } from './fakeDevice';

export interface FakeAppearance extends AppearanceService {
  setSystemColorScheme: (colorScheme: ColorScheme) => void;
  setFontScale: (fontScale: number) => void;
}

function selectColorScheme(state: DeviceState): ColorScheme {
  return state.colorSchemeOverride ?? state.systemColorScheme;
}

export function createFakeAppearance(device: FakeDevice): FakeAppearance {
  return {
    getColorScheme: () => selectColorScheme(device.getState()),
    setColorScheme(colorScheme) {
      device.setState({ colorSchemeOverride: colorScheme === 'system' ? null : colorScheme });
    },
    getFontScale: () => device.getState().fontScale,
    onChange: (handler) =>
      subscribeToValue(
        device,
        (state) => `${selectColorScheme(state)} ${state.fontScale}`,
        () => handler(),
      ),
    setSystemColorScheme: (systemColorScheme) => device.setState({ systemColorScheme }),
    setFontScale: (fontScale) => device.setState({ fontScale }),
  };
}
