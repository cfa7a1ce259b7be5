import type { appearance as en } from '../en/appearance';
import type { Translation } from '../Translation';

export const appearance: Translation<typeof en> = {};
