import type { BackButtonService } from '../../src/services/BackButtonService';

export interface FakeBackButton extends BackButtonService {
  /** Returns true if a handler consumed the press. */
  press: () => boolean;
}

export function createFakeBackButton(): FakeBackButton {
  const handlers = new Set<() => boolean>();

  return {
    onBackPress(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    press: () => [...handlers].reverse().some((handler) => handler()),
  };
}
