import type { about as en } from '../en/about';
import type { Translation } from '../Translation';

export const about: Translation<typeof en> = {};
