import type { lock as en } from '../en/lock';
import type { Translation } from '../Translation';

export const lock: Translation<typeof en> = {};
