export const cancellation = {
  ready: {
    title: 'Cancel {{name}}',
    message: 'Finish on the cancellation page, then come back here to record it.',
  },
  question: {
    title: 'Did you cancel {{name}}?',
    message: 'Nothing changes in your list until you say yes.',
  },
  noPage: {
    title: 'No cancellation page for {{name}}',
    message:
      'Sentei has no link for this one. You can add it, or cancel with the service directly.',
  },
  openFailed: {
    title: 'The page didn’t open',
    message: 'The cancellation link for {{name}} couldn’t be opened on this phone.',
  },
  mark: {
    title: 'Mark {{name}} as cancelled',
    message:
      'Sentei can’t cancel for you. This only updates your list, so cancel with the service too.',
  },
  date: {
    label: 'Cancellation date',
    today: 'Today ({{date}})',
    beforeCharge: 'Day before the next charge ({{date}})',
    picked: 'Another date',
    aheadNote: 'It stays in your list until {{date}}.',
  },
  progress: 'Cancellation {{position}} of {{totalCount}}',
  openPage: 'Open cancellation page',
  openAgain: 'Open the page again',
  openOfficialSite: 'Open the official site',
  addUrl: 'Add a link',
  editUrl: 'Edit the link',
  markCancelled: 'Mark as cancelled',
  confirm: 'Yes, I cancelled',
  deny: 'No, not yet',
  skip: 'Skip this one',
  stop: 'Stop here',
  marked: '{{name}} marked as cancelled',
  markedAhead: '{{name}} ends on {{date}}',
  linkFailed: 'The link couldn’t be opened on this phone',
} as const;
