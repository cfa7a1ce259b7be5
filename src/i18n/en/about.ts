export const about = {
  title: 'About Sentei',
  appVersion: 'Sentei {{version}}',
  catalogVersion: 'Catalogue version {{version}}\nUpdated {{date}}',
  sections: { privacy: 'Your privacy', services: 'Services and prices' },
  statements: {
    storage: {
      title: 'Your data is kept on this phone',
      message:
        'There is no account and no link to your bank or cards. We never receive what you enter, and Sentei has no analytics.',
    },
    backups: {
      title: 'Backups and a new phone',
      message:
        'An iPhone’s own backup, or a transfer to a new phone, may include your Sentei data. Android’s cloud backup doesn’t. Backup and CSV files that you export go where you send them, and aren’t encrypted.',
    },
    network: {
      title: 'When Sentei goes online',
      message:
        'Only to check for newer prices, and to ask the App Store or Google Play about Plus. The price check sends nothing about your subscriptions, though like any web request it shows your IP address. The store takes the payment, so we never see your card. Links open outside Sentei.',
    },
    ads: {
      title: 'Ads that don’t track you',
      message:
        'The free version only shows our own banners for Plus. They are built in and use no ad network.',
    },
    prices: {
      title: 'Prices are a guide',
      message:
        'Prices and cancellation links come from public lists, and haven’t been checked against each service’s own site. They may be out of date or differ by how you pay. Check with the service before you decide, and enter your own price if it differs.',
    },
    trademarks: {
      title: 'Trademarks',
      message:
        'Service names and logos belong to their owners. Sentei shows them only to identify each service, and is not affiliated with or endorsed by any of them.',
    },
  },
  credits: 'Icon credits',
  credit: {
    simpleIcons: 'Service logos. CC0 1.0, except GitHub Copilot (© GitHub, MIT License).',
    arcticons:
      'Service logos by Donnnno and the Arcticons team, CC BY-SA 4.0. We merged shapes, rounded coordinates and widened the lines.',
    arcticonsLicense: 'The licence of Arcticons, and of our changed versions.',
    materialDesignIcons: 'Interface icons by Pictogrammers. Apache License 2.0.',
  },
} as const;
