export const notifications = {
  usage: {
    title: 'Still using {{name}}?',
    body: '{{price}} is due on {{date}}. How often did you use it in the past month?',
  },
  trial: {
    title: 'Your {{name}} trial is ending',
    body: 'It ends on {{date}}, then costs {{price}}. Keep it or cancel?',
  },
  cancelReminder: {
    title: 'Time to cancel {{name}}',
    body: 'You planned to cancel by {{date}}. That saves {{price}}.',
  },
  ending: {
    title: '{{name}} is ending',
    body: 'It ends on {{date}}, which saves you {{price}}.',
  },
  price: {
    rise: '{{name}} has raised its price',
    fall: '{{name}} has lowered its price',
    body: 'From {{oldPrice}} to {{newPrice}}, as of {{date}}.',
  },
  generic: {
    usage: { title: 'A charge is coming up', body: 'Open Sentei to answer one quick question.' },
    trial: { title: 'A free trial is ending', body: 'Open Sentei to keep it or cancel.' },
    cancelReminder: { title: 'A cancellation date is near', body: 'Open Sentei to check it.' },
    priceRise: { title: 'A price has changed', body: 'Open Sentei to see the new price.' },
    openApp: {
      title: 'Keep your reminders coming',
      body: 'Open Sentei so that it can set up the next ones.',
    },
  },
  openAppChannel: 'Keeping reminders active',
} as const;
