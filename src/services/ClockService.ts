import type { Unsubscribe } from './Unsubscribe';

export interface ClockService {
  getNow: () => Date;
  /** Calls `handler` once when the clock reaches `at`, which is at most about a day ahead. */
  setTimer: (at: Date, handler: () => void) => Unsubscribe;
}
