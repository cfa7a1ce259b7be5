import { createLockState, type LockEvent, MAX_EXEMPTION_MS, reduceLockState } from './lockState';

const LOCKED_STATE = createLockState(true);
const UNLOCKED_STATE = createLockState(false);
const TASK_STARTED: LockEvent = { type: 'taskStarted', taskId: 1 };
const TASK_SETTLED: LockEvent = { type: 'taskSettled', taskId: 1 };
const PROMPT_OPENED: LockEvent = { type: 'promptOpened' };

function buildBackgroundEvent(isLockEnabled = true): LockEvent {
  return { type: 'enteredBackground', isLockEnabled, now: { wallMs: 0, monotonicMs: 0 } };
}

function buildActiveEvent(wallMs = 0, monotonicMs = wallMs): LockEvent {
  return { type: 'becameActive', isLockEnabled: true, now: { wallMs, monotonicMs } };
}

function buildResultEvent(result: 'authenticated' | 'cancelled' | 'failed', atMs = 0): LockEvent {
  return { type: 'promptClosed', result, now: { wallMs: atMs, monotonicMs: atMs } };
}

function reduceEvents(events: LockEvent[], initialState = UNLOCKED_STATE) {
  return events.reduce(reduceLockState, initialState);
}

test('the initial state is locked with a prompt due if the lock is enabled', () => {
  expect(createLockState(true)).toMatchObject({ isLocked: true, isPromptDue: true });
});

test('background locks and makes a prompt due', () => {
  expect(reduceEvents([buildBackgroundEvent()])).toMatchObject({
    isLocked: true,
    isPromptDue: true,
  });
});

test('background does not lock while the lock is disabled', () => {
  expect(reduceEvents([buildBackgroundEvent(false)]).isLocked).toBe(false);
});

describe('a prompt', () => {
  test('unlocks on success', () => {
    const state = reduceEvents([PROMPT_OPENED, buildResultEvent('authenticated')], LOCKED_STATE);
    expect(state.isLocked).toBe(false);
  });

  test.each(['cancelled', 'failed'] as const)('stays locked with none due when %s', (result) => {
    const state = reduceEvents([PROMPT_OPENED, buildResultEvent(result)], LOCKED_STATE);
    expect(state).toMatchObject({ isLocked: true, isPromptDue: false });
  });

  test.each([
    ['before', [buildResultEvent('cancelled'), buildActiveEvent()]],
    ['after', [buildActiveEvent(), buildResultEvent('cancelled')]],
  ])('that causes background is not repeated when it closes %s active', (_order, events) => {
    const state = reduceEvents([PROMPT_OPENED, buildBackgroundEvent(), ...events], LOCKED_STATE);
    expect(state.isPromptDue).toBe(false);
  });

  test.each([
    ['before', [buildResultEvent('authenticated', 90_000), buildActiveEvent(90_000)]],
    ['after', [buildActiveEvent(90_000), buildResultEvent('authenticated', 90_000)]],
  ])('that lasts over a minute unlocks when it succeeds %s active', (_order, events) => {
    const state = reduceEvents([PROMPT_OPENED, buildBackgroundEvent(), ...events], LOCKED_STATE);
    expect(state).toMatchObject({ isLocked: false, isPromptDue: false });
  });

  test('that succeeds in the background does not outlast the exemption', () => {
    const state = reduceEvents(
      [
        PROMPT_OPENED,
        buildBackgroundEvent(),
        buildResultEvent('authenticated'),
        buildActiveEvent(MAX_EXEMPTION_MS + 1),
      ],
      LOCKED_STATE,
    );
    expect(state.isLocked).toBe(true);
  });
});

describe('an exempt task', () => {
  test.each([
    ['before', [TASK_SETTLED, buildActiveEvent()]],
    ['after', [buildActiveEvent(), TASK_SETTLED]],
  ])('prevents locking when it settles %s active', (_order, events) => {
    expect(reduceEvents([TASK_STARTED, buildBackgroundEvent(), ...events]).isLocked).toBe(false);
  });

  test.each([
    ['exactly the limit', false, MAX_EXEMPTION_MS, MAX_EXEMPTION_MS],
    ['1 ms over the limit', true, MAX_EXEMPTION_MS + 1, MAX_EXEMPTION_MS + 1],
    ['a device sleep', true, 600_000, 5000],
    ['a clock set to before its start', true, -1, 5000],
    ['a clock set back to within the limit', true, 5000, 600_000],
  ])('after %s has isLocked %s', (_case, isLocked, wallMs, monotonicMs) => {
    const events = [TASK_STARTED, buildBackgroundEvent(), buildActiveEvent(wallMs, monotonicMs)];
    expect(reduceEvents(events).isLocked).toBe(isLocked);
  });

  test('exempts nothing once it has settled', () => {
    expect(reduceEvents([TASK_STARTED, TASK_SETTLED, buildBackgroundEvent()]).isLocked).toBe(true);
  });

  test('exempts only one background state if it never settles', () => {
    const state = reduceEvents([
      TASK_STARTED,
      buildBackgroundEvent(),
      buildActiveEvent(),
      buildBackgroundEvent(),
    ]);
    expect(state.isLocked).toBe(true);
  });

  test('stays exempt when an overlapping task settles', () => {
    const state = reduceEvents([
      TASK_STARTED,
      { type: 'taskStarted', taskId: 2 },
      TASK_SETTLED,
      buildBackgroundEvent(),
    ]);
    expect(state.isLocked).toBe(false);
  });

  test('does not unlock a locked app', () => {
    const events = [TASK_STARTED, buildBackgroundEvent(), buildActiveEvent(), TASK_SETTLED];
    expect(reduceEvents(events, LOCKED_STATE).isLocked).toBe(true);
  });
});
