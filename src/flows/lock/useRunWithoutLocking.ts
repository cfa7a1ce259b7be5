import { useLockController } from './lockContext';

/**
 * Returns a stable function that runs a `task` which opens system UI, such as the share sheet.
 * The `background` state that the task causes locks the app only if it lasts over a minute.
 */
export function useRunWithoutLocking(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  return useLockController().runWithoutLocking;
}
