export const lock = {
  title: 'Sentei is locked',
  message: 'Unlock it to see your subscriptions.',
  unlock: 'Unlock',
  unlockFailed: 'We couldn’t confirm it’s you. Try again, or use your passcode when asked.',
  unlockPrompt: 'Unlock Sentei',
  enablePrompt: 'Turn on the lock',
  disablePrompt: 'Turn off the lock',
  changeFailed: 'We couldn’t confirm it’s you, so the lock hasn’t changed.',
  passcodeRequired: 'Set a passcode on this phone to use the lock.',
  turnedOffTitle: 'The lock is now off',
  turnedOffMessage:
    'This phone no longer has a passcode, so Sentei can’t check that it’s you. Set a passcode, then turn the lock back on in Settings.',
} as const;
