import { createStore } from 'zustand/vanilla';

import type { AppServices } from '../../services/AppServices';
import type { AppState } from '../../services/AppStateService';
import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '../../services/AuthenticationService';
import {
  type ClockReading,
  createLockState,
  type LockEvent,
  type LockState,
  reduceLockState,
} from './lockState';

// React Native provides this global, and its default type definitions omit it.
declare const performance: { now: () => number };

interface LockControllerOptions {
  services: Pick<AppServices, 'appState' | 'authentication' | 'clock'>;
  getIsLockEnabled: () => boolean;
}

/** The parts of unlocking that depend on the current language. */
export interface UnlockOptions {
  promptTitle: string;
  /** Called when the lock is enabled and the device has no passcode. It must disable the lock. */
  onPasscodeRemoved: () => void;
}

export interface LockStoreState extends LockState {
  /** Null until the device has been queried, and after a failed query. */
  method: AuthenticationMethod | null;
}

export type LockController = ReturnType<typeof createLockController>;

/** Connects the lock's state machine to the device. */
export function createLockController({ services, getIsLockEnabled }: LockControllerOptions) {
  const { appState, authentication, clock } = services;
  const store = createStore<LockStoreState>(() => ({
    ...createLockState(getIsLockEnabled()),
    method: null,
  }));
  let lastTaskId = 0;

  function dispatchEvent(event: LockEvent): void {
    store.setState((state) => reduceLockState(state, event));
  }

  function readClocks(): ClockReading {
    return { wallMs: clock.getNow().getTime(), monotonicMs: performance.now() };
  }

  /** Resolves `cancelled` without a prompt if one is already open. */
  async function authenticateUser(promptTitle: string): Promise<AuthenticationResult> {
    if (store.getState().isPromptOpen) {
      return 'cancelled';
    }
    dispatchEvent({ type: 'promptOpened' });
    const result = await authentication.authenticate(promptTitle);
    dispatchEvent({ type: 'promptClosed', result, now: readClocks() });
    return result;
  }

  /** Refreshes `method`, then shows the unlock prompt if one is due and the app is active. */
  async function unlockIfDue({ promptTitle, onPasscodeRemoved }: UnlockOptions): Promise<void> {
    const method = await authentication.getMethod().catch(() => null);
    store.setState({ method });
    if (method === 'none' && getIsLockEnabled()) {
      dispatchEvent({ type: 'passcodeRemoved' });
      onPasscodeRemoved();
    } else if (store.getState().isPromptDue && appState.getState() === 'active') {
      await authenticateUser(promptTitle);
    }
  }

  function retryUnlock(options: UnlockOptions): Promise<void> {
    dispatchEvent({ type: 'retryRequested' });
    return unlockIfDue(options);
  }

  async function handleAppState(state: AppState, options: UnlockOptions): Promise<void> {
    const context = { isLockEnabled: getIsLockEnabled(), now: readClocks() };
    if (state === 'background') {
      dispatchEvent({ type: 'enteredBackground', ...context });
    } else if (state === 'active') {
      dispatchEvent({ type: 'becameActive', ...context });
      await unlockIfDue(options);
    }
  }

  async function runWithoutLocking<Result>(task: () => Promise<Result>): Promise<Result> {
    lastTaskId += 1;
    const taskId = lastTaskId;
    dispatchEvent({ type: 'taskStarted', taskId });
    try {
      return await task();
    } finally {
      dispatchEvent({ type: 'taskSettled', taskId });
    }
  }

  return { store, authenticateUser, handleAppState, retryUnlock, runWithoutLocking };
}
