import type { recovery as en } from '../en/recovery';
import type { Translation } from '../Translation';

export const recovery: Translation<typeof en> = {};
