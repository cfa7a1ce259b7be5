import type { ads as en } from '../en/ads';
import type { Translation } from '../Translation';

export const ads: Translation<typeof en> = {};
