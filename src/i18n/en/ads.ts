export const ads = {
  label: 'Ad',
  action: 'See Plus',
  messages: {
    budget: 'Fit your subscriptions to a budget',
    priceAlerts: 'Get an alert when a price goes up',
    cancelReminder: 'Never miss the day to cancel',
    noAds: 'Remove ads with one payment',
    appearance: 'Choose your own icon and colour',
  },
} as const;
