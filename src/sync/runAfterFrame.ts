import type { Unsubscribe } from '../services/Unsubscribe';

/** Runs `task` once the next frame has been drawn, unless the returned function is called first. */
export function runAfterFrame(task: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  // An animation frame callback runs before the frame is drawn, and a timeout from it runs after.
  const frameId = requestAnimationFrame(() => {
    timeoutId = setTimeout(task, 0);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeoutId);
  };
}
