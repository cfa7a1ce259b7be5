export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  statusTitle: 'Pay only for what you really use',
  statusMessage: 'No account and no bank link. Tell us one thing so we can find your best prices.',
  statusLabel: 'Your status',
  statusHint: {
    student: 'We’ll look for student plans',
    worker: 'You can change this in Settings',
  },
  notificationsTitle: 'Get a reminder before you pay',
  notificationsMessage:
    'One question 3 days before a charge, and a warning 2 days before a free trial ends.',
  exampleLabel: 'Examples of reminders',
  exampleUsageTitle: 'Still using it?',
  exampleUsageBody: 'Your next charge is in 3 days.',
  exampleTrialTitle: 'Your free trial ends soon',
  exampleTrialBody: 'Continue or cancel before you’re charged.',
  allowNotifications: 'Turn on reminders',
} as const;
