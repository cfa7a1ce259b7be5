export const backup = {
  section: 'Your data',
  lastMade: 'Last made on {{date}}',
  neverMade: 'No backup yet',
  noticeTitle: 'Time for a backup',
  noticeMessage: 'Keep a copy in case you lose or change your phone',
  export: {
    share: 'Share',
    save: 'Save to files',
    failedTitle: 'Couldn’t export the file',
    failedMessage: 'Check that your phone has free space, then try again or choose another place.',
    backup: {
      title: 'Back up',
      message:
        'One file with your subscriptions, history and settings. It has no password, so keep it somewhere private, away from this phone.',
      saved: 'Backup saved',
    },
    csv: {
      title: 'Export CSV',
      message:
        'A table of your subscriptions for Excel, Numbers or Google Sheets. To move to a new phone, use a backup instead.',
      saved: 'CSV saved',
    },
    unreadableData: {
      title: 'Export unreadable data',
      message:
        'The data that Sentei couldn’t read, just as it was found. Open it as text to look up names and prices.',
      saved: 'File saved',
    },
  },
  restore: {
    start: 'Restore from a backup',
    title: 'Restore this backup?',
    createdOn: 'Made on {{date}}',
    warning:
      'This replaces the subscriptions, history and settings on this phone. You can undo it for {{dayCount}} days.',
    confirm: 'Restore',
    replace: 'Replace and restore',
    restored: 'Backup restored',
  },
  contents: {
    subscriptions: 'Subscriptions',
    cancelled: 'Including {{cancelledCount}} cancelled',
    monthlyTotal: 'Monthly total',
    reviews: 'Reviews',
    months: 'Months of history',
  },
  lockOffer: {
    title: 'Turn the lock on?',
    message: 'Your backup is restored. The app lock was on when you made it.',
    confirm: 'Turn on',
  },
  undo: {
    start: 'Undo restore',
    deadline: 'Available until {{date}}',
    title: 'Undo the restore?',
    message:
      'Your data goes back to how it was just before the restore. Changes made since then will be lost.',
    keep: 'Keep current data',
    undone: 'Restore undone',
    copyUnreadable: 'Your earlier data couldn’t be read, so nothing has changed',
  },
  failure: {
    title: 'Can’t restore this file',
    unchanged: 'Nothing on this phone has changed.',
    pickAgain: 'Choose another file',
    unreadable:
      'The file couldn’t be opened as text. If it’s in cloud storage, download it to your phone first.',
    tooLarge: 'The file is over {{maxSizeMb}} MB, which is too large for a backup.',
    empty: 'The file is empty. It may not have finished downloading.',
    notJson:
      'The file is incomplete or isn’t in JSON format. Look for one named “sentei-backup”. A CSV can’t be restored.',
    otherApp: 'The file isn’t a Sentei backup. Look for one named “sentei-backup”.',
    newerVersion: 'The backup is from a newer version of Sentei. Update the app, then try again.',
    tooManySubscriptions:
      'The backup has more than the {{maxCount}} subscriptions Sentei can hold.',
    invalidField: 'The backup has a missing or invalid value at {{path}}.',
    duplicateId: 'The backup has the ID “{{id}}” more than once in {{table}}.',
    orphanedAnswer: 'The backup has a usage answer (ID “{{id}}”) whose subscription is missing.',
  },
  deleteAll: {
    start: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Your subscriptions, answers and history will be removed from this phone. This can’t be undone. Plus, the lock and your preferences stay.',
    confirm: 'Delete everything',
    backUpFirst: 'Back up first',
    keep: 'Keep my data',
    deleted: 'All data deleted',
  },
} as const;
