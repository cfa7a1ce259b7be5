import { FIXTURE_CATALOG_FILE } from '../../test/fixtureCatalog';
import { createFakeServices } from './createFakeServices';

jest.useFakeTimers();

function createServices(options = {}) {
  const now = '2027-01-11T10:00';
  return createFakeServices({ bundledCatalog: FIXTURE_CATALOG_FILE, now, ...options });
}

describe('clock', () => {
  test('a jump fires the due timers in time order', () => {
    const { clock } = createServices();
    const firedDays = [];
    for (const day of [13, 20, 12]) {
      clock.setTimer(new Date(2027, 0, day), () => firedDays.push(day));
    }

    clock.advanceDays(3);

    expect(firedDays).toEqual([12, 13]);
  });

  test('a running clock fires a timer as time passes', () => {
    const { clock } = createServices({ isClockRunning: true });
    const handler = jest.fn();
    clock.setTimer(new Date('2027-01-11T10:01'), handler);

    jest.advanceTimersByTime(60_000);

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('authentication', () => {
  test('the result arrives before the app is active again', async () => {
    const { authentication, appState } = createServices();

    await authentication.authenticate('Unlock');
    const stateAtResult = appState.getState();
    jest.runOnlyPendingTimers();

    expect([stateAtResult, appState.getState()]).toEqual(['inactive', 'active']);
  });

  test('a held prompt ends with the outcome that is set at its release', async () => {
    const { authentication, systemUi } = createServices();
    systemUi.hold();
    const result = authentication.authenticate('Unlock');

    authentication.setOutcome('failed');
    systemUi.release();

    await expect(result).resolves.toBe('failed');
  });
});

describe('purchases', () => {
  test('the app stays active while the store hangs', async () => {
    const { purchases, appState } = createServices();
    const onSettled = jest.fn();
    purchases.setConnection('hanging');

    purchases.buy().then(onSettled, onSettled);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onSettled).not.toHaveBeenCalled();
    expect(appState.getState()).toBe('active');
  });

  test('a hanging purchase completes when the connection returns', async () => {
    const { purchases } = createServices();
    purchases.setConnection('hanging');
    const result = purchases.buy();

    purchases.setConnection('online');

    await expect(result).resolves.toBe('purchased');
  });

  test('isPlus rejects while the store is unreachable', async () => {
    const { purchases } = createServices();

    purchases.setConnection('unreachable');

    await expect(purchases.isPlus()).rejects.toThrow('unreachable');
  });

  test('ownership outlives an uninstall', async () => {
    const { purchases, uninstallApp } = createServices();
    await purchases.buy();

    uninstallApp();

    await expect(purchases.restore()).resolves.toBe('restored');
  });
});

test('a failing write keeps the stored value', () => {
  const { storage } = createServices();
  storage.setString('data', 'old');

  storage.setFailing(true);

  expect(() => storage.setString('data', 'new')).toThrow();
  expect(storage.getString('data')).toBe('old');
});

test('the widget shows the entry for the current date', () => {
  const { widget, clock } = createServices();
  const entries = ['2027-01-11', '2027-01-13', '2027-01-20'].map((date) => ({
    date,
    content: { kind: 'empty', message: date },
  }));
  widget.setTimeline({ colorScheme: 'system', accentColors: { light: '', dark: '' }, entries });

  clock.setNow('2027-01-19T23:59');

  expect(widget.getContent()).toEqual({ kind: 'empty', message: '2027-01-13' });
});
