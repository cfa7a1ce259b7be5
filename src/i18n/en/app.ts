export const app = {
  tabs: { Home: 'Home', Review: 'Review', History: 'History', Settings: 'Settings' },
  tabWithSuggestions_one: '{{tab}}, {{count}} suggestion',
  tabWithSuggestions_other: '{{tab}}, {{count}} suggestions',
  addSubscription: 'Add a subscription',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your subscriptions are still saved on this phone. Try again to go back to Home.',
} as const;
