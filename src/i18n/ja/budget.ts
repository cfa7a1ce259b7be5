import type { budget as en } from '../en/budget';
import type { Translation } from '../Translation';

export const budget: Translation<typeof en> = {};
