import type { ClockService } from '../ClockService';

export function createClockService(): ClockService {
  return {
    getNow: () => new Date(),

    setTimer(at, handler) {
      let timeoutId = startTimeout();

      function startTimeout() {
        return setTimeout(handleTimeout, at.getTime() - Date.now());
      }

      // A timeout measures elapsed time, so it expires before `at` if the clock was set back.
      function handleTimeout(): void {
        if (Date.now() < at.getTime()) {
          timeoutId = startTimeout();
        } else {
          handler();
        }
      }

      return () => {
        clearTimeout(timeoutId);
      };
    },
  };
}
