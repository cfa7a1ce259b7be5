export const cancellation = {} as const;
