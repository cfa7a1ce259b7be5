import type { detail as en } from '../en/detail';
import type { Translation } from '../Translation';

export const detail: Translation<typeof en> = {};
