export const appearance = {
  preview: 'Preview of the app in {{name}}',
  previewHint: 'Try any colour here. Plus applies it to the whole app.',
  color: { title: 'Colour', option: '{{name}} colour' },
  icon: { title: 'App icon', option: '{{name}} icon' },
  names: { violet: 'Violet', ocean: 'Ocean', emerald: 'Emerald', sakura: 'Sakura', amber: 'Amber' },
  unlock: 'Unlock with Plus',
  mayCloseTitle: 'Change the app icon?',
  mayCloseMessage:
    'Sentei may close while the icon changes. Everything is saved, so just open it again.',
  changeIcon: 'Change icon',
  refusedTitle: 'The icon didn’t change',
  refusedMessage: 'Your phone didn’t allow it. Please try again in a moment.',
} as const;
