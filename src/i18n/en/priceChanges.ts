export const priceChanges = {
  riseTitle: '{{name}} went up by {{amount}}',
  fallTitle: '{{name}} went down by {{amount}}',
  noticeMessage: 'Now {{newPrice}}, was {{oldPrice}}',
  historyTitle: 'Price history',
  customPriceNote: 'These are official prices. The price you pay was left as it is.',
  offerTitle: 'Hear about it next time',
  offerMessage: 'Get an alert when it changes',
} as const;
