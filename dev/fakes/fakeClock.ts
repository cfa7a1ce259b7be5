import dayjs from 'dayjs';

import type { ClockService } from '../../src/services/ClockService';
import type { FakeDevice } from './fakeDevice';

// setTimeout overflows above about 24 days, so a later timer is reached in several timeouts.
const MAX_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export interface FakeClock extends ClockService {
  /** Jumps to `now` and fires the due timers. A string without an offset is local time. */
  setNow: (now: Date | string) => void;
  advanceMs: (durationMs: number) => void;
  /** Jumps by calendar days, keeping the local time of day. */
  advanceDays: (dayCount: number) => void;
}

interface Timer {
  atMs: number;
  handler: () => void;
}

/** A running clock follows `Date.now()`. Otherwise it moves only through its controls. */
export function createFakeClock(device: FakeDevice, isRunning: boolean): FakeClock {
  const timers = new Set<Timer>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function getBaseMs(): number {
    return isRunning ? Date.now() : 0;
  }

  function getNowMs(): number {
    return getBaseMs() + device.getState().clockOffsetMs;
  }

  function findEarliestTimer(): Timer | undefined {
    return [...timers].sort((first, second) => first.atMs - second.atMs)[0];
  }

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    const timer = findEarliestTimer();
    if (isRunning && timer) {
      timeoutId = setTimeout(fireDueTimers, Math.min(timer.atMs - getNowMs(), MAX_TIMEOUT_MS));
    }
  }

  function fireDueTimers(): void {
    let timer = findEarliestTimer();
    while (timer && timer.atMs <= getNowMs()) {
      timers.delete(timer);
      timer.handler();
      timer = findEarliestTimer();
    }
    restartTimeout();
  }

  function setNowMs(nowMs: number): void {
    device.setState({ clockOffsetMs: nowMs - getBaseMs() });
    fireDueTimers();
  }

  return {
    getNow: () => new Date(getNowMs()),
    setTimer(at, handler) {
      const timer = { atMs: at.getTime(), handler };
      timers.add(timer);
      restartTimeout();
      return () => {
        timers.delete(timer);
        restartTimeout();
      };
    },
    setNow(now) {
      if (!dayjs(now).isValid()) {
        throw new Error(`now is not a valid date: ${String(now)}`);
      }
      setNowMs(dayjs(now).valueOf());
    },
    advanceMs: (durationMs) => setNowMs(getNowMs() + durationMs),
    advanceDays: (dayCount) => setNowMs(dayjs(getNowMs()).add(dayCount, 'day').valueOf()),
  };
}
