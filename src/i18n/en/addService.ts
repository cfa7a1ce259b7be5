export const addService = {} as const;
