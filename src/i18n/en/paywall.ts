export const paywall = {
  title: 'Sentei Plus',
  offer: 'One payment. Not another subscription.',
  owned: 'Plus is yours for good. Thank you!',
  features: {
    budget: {
      title: 'Budget rebuild',
      summary: 'A set that fits, with your favourites kept',
      description: 'Name a monthly budget and see what to keep, switch or drop to meet it.',
    },
    priceAlerts: {
      title: 'Price-rise alerts',
      summary: 'Know when an official price changes',
      description: 'When the official price of your plan changes, Sentei tells you by how much.',
    },
    cancelReminder: {
      title: 'Cancellation reminders',
      summary: 'A nudge the day before',
      description: 'Pick a day to cancel, and Sentei reminds you at 9:00 the day before.',
    },
    noAds: {
      title: 'No ads',
      summary: 'Just your subscriptions',
      description: 'The banner on Home goes away for good, leaving more room for your list.',
    },
    appearance: {
      title: 'Icons and colours',
      summary: 'Make it yours',
      description: 'Four more colours for light and dark mode, each with a matching app icon.',
    },
  },
  buy: 'Buy for {{price}}',
  restore: 'Restore purchase',
  waiting: {
    loadProduct: 'Getting the price…',
    buy: 'Waiting for the store…',
    restore: 'Restoring…',
  },
  purchased: 'Plus is unlocked. Thank you!',
  restored: 'Plus is restored. Welcome back!',
  notices: {
    timedOut: {
      title: 'The store is taking too long',
      message: 'Check your connection and try again. You can’t be charged twice.',
    },
    unreachable: {
      title: 'Can’t reach the store',
      message: 'Check your connection and try again.',
    },
    purchaseFailed: {
      title: 'The purchase didn’t go through',
      message: 'Check your connection and payment method, then try again.',
    },
    pending: {
      title: 'Your purchase is pending',
      message: 'Plus unlocks by itself once the payment is approved or completed.',
    },
    nothingToRestore: {
      title: 'No purchase to restore',
      message: 'Check that you’re signed in to the store account that bought Plus.',
    },
    restoreFailed: {
      title: 'Couldn’t check your purchases',
      message: 'Check your connection, then restore again.',
    },
  },
} as const;
