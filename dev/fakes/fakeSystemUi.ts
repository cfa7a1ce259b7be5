import type { FakeDevice } from './fakeDevice';

/** The biometric and permission prompts, the payment and share sheets and the file picker. */
export interface FakeSystemUi {
  /** Takes the app out of `active` until the user is done, then resolves with `getResult()`. */
  present: <Result>(getResult: () => Result | Promise<Result>) => Promise<Result>;
  /** Keeps every prompt and sheet open until `release`. */
  hold: () => void;
  /** Closes the open prompts and sheets with the outcome that is set at this moment. */
  release: () => void;
}

/** `waitForUser` resolves when a prompt that is not held closes. */
export function createFakeSystemUi(
  device: FakeDevice,
  waitForUser: () => Promise<void>,
): FakeSystemUi {
  let heldPrompts: (() => void)[] | null = null;
  let activationTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function waitForClose(): Promise<void> {
    return heldPrompts ? new Promise((resolve) => heldPrompts?.push(resolve)) : waitForUser();
  }

  function activateApp(): void {
    const { appState, systemUiAppState } = device.getState();
    if (appState === systemUiAppState) {
      device.setState({ appState: 'active' });
    }
  }

  return {
    async present(getResult) {
      clearTimeout(activationTimeoutId);
      device.setState({ appState: device.getState().systemUiAppState });
      try {
        await waitForClose();
        return await getResult();
      } finally {
        // A device delivers the result first and reports `active` after the closing animation.
        activationTimeoutId = setTimeout(activateApp, 0);
      }
    },
    hold() {
      heldPrompts ??= [];
    },
    release() {
      heldPrompts?.forEach((closePrompt) => closePrompt());
      heldPrompts = null;
    },
  };
}
