export const subscriptionForm = {} as const;
