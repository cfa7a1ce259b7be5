import type { usage as en } from '../en/usage';
import type { Translation } from '../Translation';

export const usage: Translation<typeof en> = {};
