import type { AppStateService } from '../../services/AppStateService';
import type { Unsubscribe } from '../../services/Unsubscribe';

const TICK_MS = 500;

/** Calls `onTimeout` once the app has been `active` for a total of `durationMs`. */
export function startActiveTimeout(
  appState: AppStateService,
  durationMs: number,
  onTimeout: () => void,
): Unsubscribe {
  let remainingMs = durationMs;
  const intervalId = setInterval(() => {
    if (appState.getState() === 'active') {
      remainingMs -= TICK_MS;
    }
    if (remainingMs <= 0) {
      clearInterval(intervalId);
      onTimeout();
    }
  }, TICK_MS);
  return () => clearInterval(intervalId);
}
