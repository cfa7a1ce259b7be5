import { render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';

import { installNativeMocks } from './mocks/installNativeMocks';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  AppState.currentState = 'active';
  installNativeMocks();
  jest.requireActual('../index');
});

function renderRegisteredComponent() {
  const [, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  render(<Root />);
}

test('registers the component name that the native projects start', () => {
  expect(registerComponent.mock.calls).toEqual([['Sentei', expect.any(Function)]]);
});

test('renders the app on the native adapters', () => {
  renderRegisteredComponent();

  expect(screen.getByText('Sentei')).toBeOnTheScreen();
});
