import type { AppState, AppStateService } from '../../src/services/AppStateService';
import { type FakeDevice, subscribeToValue } from './fakeDevice';

export interface FakeAppState extends AppStateService {
  /** From `active` to `background` it passes through `inactive`, as iOS does. */
  setState: (state: AppState) => void;
}

export function createFakeAppState(device: FakeDevice): FakeAppState {
  return {
    getState: () => device.getState().appState,
    onChange: (handler) => subscribeToValue(device, (state) => state.appState, handler),
    setState(appState) {
      if (appState === 'background' && device.getState().appState === 'active') {
        device.setState({ appState: 'inactive' });
      }
      device.setState({ appState });
    },
  };
}
