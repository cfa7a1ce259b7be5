import type { backup as en } from '../en/backup';
import type { Translation } from '../Translation';

export const backup: Translation<typeof en> = {};
