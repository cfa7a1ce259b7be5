import type { priceChanges as en } from '../en/priceChanges';
import type { Translation } from '../Translation';

export const priceChanges: Translation<typeof en> = {};
