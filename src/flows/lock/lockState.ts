import type { AuthenticationResult } from '../../services/AuthenticationService';

/** The longest time that system UI may keep the app in the background without locking it. */
export const MAX_EXEMPTION_MS = 60_000;

/** The user can set the wall clock back, and the monotonic clock stops while the device sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export interface LockState {
  isLocked: boolean;
  /** True if a prompt is to be shown as soon as the app is active. */
  isPromptDue: boolean;
  isPromptOpen: boolean;
  hasPromptFailed: boolean;
  /** The running tasks that exempt the next `background` state from locking. */
  exemptTaskIds: number[];
  /** The start of the current exempt `background` state, or null outside of one. */
  exemptSince: ClockReading | null;
}

export type LockEvent =
  | { type: 'enteredBackground'; isLockEnabled: boolean; now: ClockReading }
  | { type: 'becameActive'; isLockEnabled: boolean; now: ClockReading }
  | { type: 'taskStarted'; taskId: number }
  | { type: 'taskSettled'; taskId: number }
  | { type: 'retryRequested' }
  | { type: 'promptOpened' }
  | { type: 'promptClosed'; result: AuthenticationResult; now: ClockReading }
  | { type: 'passcodeRemoved' };

export function createLockState(isLockEnabled: boolean): LockState {
  return {
    isLocked: isLockEnabled,
    isPromptDue: isLockEnabled,
    isPromptOpen: false,
    hasPromptFailed: false,
    exemptTaskIds: [],
    exemptSince: null,
  };
}

function isExemptionExpired(since: ClockReading, now: ClockReading): boolean {
  const elapsedTimesMs = [now.wallMs - since.wallMs, now.monotonicMs - since.monotonicMs];
  return elapsedTimesMs.some((elapsedMs) => elapsedMs < 0 || elapsedMs > MAX_EXEMPTION_MS);
}

function lockIfEnabled(state: LockState, isLockEnabled: boolean): LockState {
  return isLockEnabled
    ? { ...state, isLocked: true, isPromptDue: true, hasPromptFailed: false }
    : state;
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    // The exemption is decided here, because Android settles a task before or after `active`.
    case 'enteredBackground':
      return state.isPromptOpen || state.exemptTaskIds.length > 0
        ? { ...state, exemptSince: state.exemptSince ?? event.now }
        : lockIfEnabled(state, event.isLockEnabled);

    case 'becameActive': {
      if (state.exemptSince === null) {
        return state;
      }
      // A task exempts one `background` state only, so one that never settles cannot disable the lock.
      const nextState = { ...state, exemptSince: null, exemptTaskIds: [] };
      return isExemptionExpired(state.exemptSince, event.now)
        ? lockIfEnabled(nextState, event.isLockEnabled)
        : nextState;
    }

    case 'taskStarted':
      return { ...state, exemptTaskIds: [...state.exemptTaskIds, event.taskId] };

    case 'taskSettled':
      return { ...state, exemptTaskIds: state.exemptTaskIds.filter((id) => id !== event.taskId) };

    case 'retryRequested':
      return { ...state, isPromptDue: true };

    case 'promptOpened':
      return { ...state, isPromptOpen: true, hasPromptFailed: false };

    case 'promptClosed': {
      const nextState = { ...state, isPromptOpen: false, isPromptDue: false };
      // A success proves the user's presence, so the time spent in the prompt does not count.
      return event.result === 'authenticated'
        ? { ...nextState, isLocked: false, exemptSince: state.exemptSince && event.now }
        : { ...nextState, hasPromptFailed: event.result === 'failed' };
    }

    case 'passcodeRemoved':
      return { ...state, isLocked: false, isPromptDue: false };
  }
}
