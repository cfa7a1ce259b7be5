export const addPlan = {} as const;
