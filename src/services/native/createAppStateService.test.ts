import { AppState } from 'react-native';

import { createAppStateService } from './createAppStateService';

const addEventListener = jest.mocked(AppState.addEventListener);

describe.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('the native status %s', (status, expectedState) => {
  test(`is read as ${expectedState}`, () => {
    AppState.currentState = status;

    expect(createAppStateService().getState()).toBe(expectedState);
  });

  test(`is reported as ${expectedState}`, () => {
    const handler = jest.fn();
    createAppStateService().onChange(handler);
    const [, emitChange] = addEventListener.mock.lastCall;

    emitChange(status);

    expect(handler).toHaveBeenCalledWith(expectedState);
  });
});

test('removes the listener on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppStateService().onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
