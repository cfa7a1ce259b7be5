export const recovery = {
  title: 'Your data couldn’t be read',
  message:
    'The data saved on this phone is damaged. Sentei hasn’t deleted it. If you have a backup, restore it to carry on.',
  startEmpty: 'Start empty',
  startEmptyTitle: 'Start with no data?',
  startEmptyMessage:
    'You’ll add your subscriptions again. You can still restore a backup or export the unreadable data later, in Settings.',
  recoveredTitle: 'Your data was recovered',
  recoveredMessage:
    'The latest saved data couldn’t be read, so Sentei opened its last good copy. Check your list, as your most recent changes may be missing.',
  writeFailedTitle: 'Couldn’t save',
  writeFailedMessage:
    'The latest change wasn’t saved, but your earlier data is safe. Your phone may be full: free up some space and try again.',
  writeFailedAgain: 'Couldn’t save. Free up some space and try again.',
} as const;
