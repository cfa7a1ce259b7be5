import type { addPlan as en } from '../en/addPlan';
import type { Translation } from '../Translation';

export const addPlan: Translation<typeof en> = {};
