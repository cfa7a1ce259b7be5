import { BackHandler } from 'react-native';

import { createBackButtonService } from './createBackButtonService';

const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

test.each([true, false])('returns the handler result %p to the system', (isConsumed) => {
  createBackButtonService().onBackPress(() => isConsumed);

  const [, pressBack] = addEventListener.mock.lastCall;

  expect(pressBack()).toBe(isConsumed);
});

test('removes the listener on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createBackButtonService().onBackPress(() => true);

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
