import { createClockService } from './createClockService';

const MINUTE_MS = 60_000;
const MIDNIGHT = new Date('2027-01-12T00:00');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T23:59') }));
afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  expect(createClockService().getNow()).toEqual(new Date('2027-01-11T23:59'));
});

test('calls the handler once, at the given time', () => {
  const callTimes = [];
  createClockService().setTimer(MIDNIGHT, () => callTimes.push(new Date()));

  jest.runAllTimers();

  expect(callTimes).toEqual([MIDNIGHT]);
});

test('postpones the handler when the system time is set back', () => {
  const callTimes = [];
  createClockService().setTimer(MIDNIGHT, () => callTimes.push(new Date()));

  jest.setSystemTime(Date.now() - 5 * MINUTE_MS);
  jest.runAllTimers();

  expect(callTimes).toEqual([MIDNIGHT]);
});

test('does not call the handler of a cancelled timer', () => {
  const handler = jest.fn();
  const cancelTimer = createClockService().setTimer(MIDNIGHT, handler);

  cancelTimer();
  jest.runAllTimers();

  expect(handler).not.toHaveBeenCalled();
});
