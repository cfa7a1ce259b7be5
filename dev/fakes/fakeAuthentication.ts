import type {
  AuthenticationResult,
  AuthenticationService,
} from '../../src/services/AuthenticationService';
import type { DeviceState, FakeDevice } from './fakeDevice';
import type { FakeSystemUi } from './fakeSystemUi';

export interface FakeAuthentication extends AuthenticationService {
  setMethod: (method: DeviceState['authenticationMethod']) => void;
  setOutcome: (outcome: AuthenticationResult) => void;
  getPromptCount: () => number;
}

export function createFakeAuthentication(
  device: FakeDevice,
  systemUi: FakeSystemUi,
): FakeAuthentication {
  let promptCount = 0;

  return {
    getMethod() {
      const { authenticationMethod } = device.getState();
      return authenticationMethod === 'queryError'
        ? Promise.reject(new Error('The authentication method cannot be queried'))
        : Promise.resolve(authenticationMethod);
    },
    async authenticate() {
      const { authenticationMethod, appState } = device.getState();
      if (authenticationMethod === 'none' || appState === 'background') {
        return 'failed';
      }
      promptCount += 1;
      return systemUi.present(() => device.getState().authenticationOutcome);
    },
    setMethod: (authenticationMethod) => device.setState({ authenticationMethod }),
    setOutcome: (authenticationOutcome) => device.setState({ authenticationOutcome }),
    getPromptCount: () => promptCount,
  };
}
