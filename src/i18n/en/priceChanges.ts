export const priceChanges = {} as const;
