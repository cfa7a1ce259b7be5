export const widget = {
  title: 'Monthly',
  totalLabel: 'Monthly total {{amount}}',
  noChange: 'No change',
  differenceLabel: {
    up: 'Up {{amount}} from last month',
    down: 'Down {{amount}} from last month',
    none: 'No change from last month',
  },
  nextChargePrefix: 'Next · ',
  nextChargeLabel: 'Next charge',
  noCharges: 'No upcoming charges',
  subscriptionCount_one: '{{count}} subscription',
  subscriptionCount_other: '{{count}} subscriptions',
  empty: 'Add your first subscription',
  openApp: 'Open Sentei to see your total',
} as const;
