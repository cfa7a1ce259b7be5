export const addPlan = {
  plan: 'Plan',
  seats: 'Up to {{seatCount}} people',
  monthlyEquivalent: 'About {{price}} a month',
  priceSource: 'Price as of {{month}}. {{note}}',
  useOwnPrice: 'I pay a different price',
  useListedPrice: 'Use the listed price',
  ownPrice: 'Your price',
  duplicateTitle: 'You already have {{name}}',
  duplicateMessage: 'Saving adds a second subscription.',
} as const;
